import { plural, t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { CsvStyle } from '../../domain/csv/biteCsv';
import { CUSTOM_PERIOD } from '../../domain/forms/exportForm';
import { ALL_TIME } from '../../domain/periods';
import Chip from '../common/Chip';
import HorizontalScroller from '../common/HorizontalScroller';
import SegmentedControl from '../common/SegmentedControl';
import DateRangeFields from '../forms/DateRangeFields';
import FieldFrame from '../forms/FieldFrame';

const describeStyle = (style) =>
  style === CsvStyle.COMMA
    ? t`Decimal point, like 12.40. For spreadsheets in the UK, Ireland and the US.`
    : t`Decimal comma, like 12,40. For spreadsheets in most of Europe.`;

/**
 * Displays the period and the style of an export.
 * @param {object} form - From `useValidatedForm`.
 * @param {number[]} years
 * @param {number} [biteCount] - The bites in the selected period, once counted.
 */
const ExportFields = ({ form, years, biteCount }) => {
  const [period, style] = useWatch({ control: form.control, name: ['period', 'style'] });
  const periods = [
    { value: ALL_TIME, label: t`All time` },
    { value: CUSTOM_PERIOD, label: t`Date range` },
    ...years.map((year) => ({ value: year, label: String(year) })),
  ];

  return (
    <>
      <FieldFrame
        label={t`Period`}
        hint={biteCount !== undefined && plural(biteCount, { one: '# bite', other: '# bites' })}
      >
        <HorizontalScroller role="radiogroup" aria-label={t`Period`}>
          {periods.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === period}
              onPress={() => form.changeValues({ period: value })}
            />
          ))}
        </HorizontalScroller>
        {period === CUSTOM_PERIOD && <DateRangeFields form={form} />}
      </FieldFrame>
      <FieldFrame label={t`Columns separated by`} hint={describeStyle(style)}>
        <SegmentedControl
          label={t`Columns separated by`}
          options={[
            { value: CsvStyle.COMMA, label: t`Comma` },
            { value: CsvStyle.SEMICOLON, label: t`Semicolon` },
          ]}
          value={style}
          onChange={(value) => form.changeValues({ style: value })}
        />
      </FieldFrame>
    </>
  );
};

export default ExportFields;
