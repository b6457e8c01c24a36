const buildFile = (lines, encoding) => ({
  name: 'catches.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\n'), encoding),
});

const CATCHES_FILE = buildFile([
  'Date,Venue,Peg,Fish,Weight,Wind',
  '03/04/2019,Willow Mere,The Point,Mirror,22lb 4oz,SW',
  '11/05/2019,Lock Cut,14,Common,17lb,calm',
  '12/05/2019,Lock Cut,14,Common,20lb 8oz,',
  '02/10/2021,Lock Cut,,Common,9lb and 7lb 4oz,',
  '08/10/2025,Willow Mere,,Mirror,37lb 4oz,',
  'Season total,,,,113lb 9oz,',
]);
const UNCLEAR_FILE = buildFile([
  'Date,Size,Distance',
  '03-04-19,22.04,85',
  ...Array(40).fill('last spring,17,'),
]);
const LATIN1_FILE = buildFile(['Datum;Gewässer;Gewicht'], 'latin1');

const openFile = async (app, file) => {
  await app.tapControl('Settings');
  await app.pickFile('Import bites', file);
};

export const scenarios = [
  {
    name: 'import',
    search: 'fixture=empty',
    async visitStates(app, inspectState) {
      await openFile(app, CATCHES_FILE);
      await app.tapControl('3 April');
      await inspectState('columns');
      await app.tapControl('Continue');
      await app.getText('First bites').waitFor();
      await inspectState('preview');
      await app.tapControl('Import 4 bites');
      await app.getControl('Undo import').waitFor();
      await inspectState('result');
      await app.tapControl('Done');
      await app.pickFile('Import bites', CATCHES_FILE);
      await app.tapControl('3 April');
      await app.tapControl('Continue');
      await app.getText('Nothing to add').waitFor();
      await inspectState('nothing-to-add');
    },
  },
  {
    name: 'import-problems',
    search: 'fixture=empty&failure=stalled-write',
    async visitStates(app, inspectState) {
      await openFile(app, LATIN1_FILE);
      await app.getText('Could not open that file').waitFor();
      await inspectState('refused');
      await app.pickFile('Choose another file', UNCLEAR_FILE);
      await app.getControl('Size: Leave out').waitFor();
      await inspectState('missing-column');
      await app.tapControl('Size: Leave out');
      await inspectState('field-sheet');
      await app.closeOverlay('Weight');
      await app.tapControl('Pounds');
      await app.tapControl('Continue');
      await inspectState('unanswered');
      await app.tapControl('3 Apr 2019');
      await app.tapControl('22 lb 4 oz');
      await app.tapControl('Yards');
      await app.typeText('Where were these fish caught?', 'Lock Cut');
      await app.tapControl('Continue');
      await app.tapControl('Show all 40');
      await inspectState('rejected-rows');
      await app.tapControl('Back');
      await app.tapControl('Import 1 bite');
      await inspectState('progress');
    },
  },
  {
    name: 'export-options',
    search: 'fixture=seasons',
    async visitStates(app, inspectState) {
      await app.tapControl('Settings');
      await app.tapControl('Export bites');
      await inspectState('all-time');
      await app.tapControl('Date range');
      await inspectState('date-range');
      await app.downloadFile('Export');
      await inspectState('saved');
    },
  },
];
