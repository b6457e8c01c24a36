const { transformSync } = require('@babel/core');

const BAILOUT_KINDS = ['CompileError', 'CompileSkip', 'PipelineError'];

const listBailouts = (sourceText, filename) => {
  const events = [];
  const logger = { logEvent: (_filename, event) => events.push(event) };
  transformSync(sourceText, {
    filename,
    configFile: false,
    code: false,
    parserOpts: { plugins: ['jsx'] },
    plugins: ['@lingui/babel-plugin-lingui-macro', ['babel-plugin-react-compiler', { logger }]],
  });
  return events.filter((event) => BAILOUT_KINDS.includes(event.kind));
};

/**
 * An ESLint rule that reports each component or hook that the React Compiler skips. The compiler's
 * own rules cannot: they see the message macros unexpanded, and the build expands them first.
 */
module.exports = {
  create: (context) => ({
    Program(node) {
      for (const event of listBailouts(context.sourceCode.text, context.filename)) {
        const reason = event.detail?.reason ?? event.reason ?? event.data;
        context.report({
          loc: event.fnLoc ?? node.loc,
          message: `The React Compiler skips this function: ${reason}`,
        });
      }
    },
  }),
};
