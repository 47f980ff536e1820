const SYSTEM_CLOCK =
  'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]';

/** A lint rule, since tests cannot move the time of code that reads the system's clock. */
export default {
  meta: {name: 'clock'},
  rules: {
    injected: {
      create: context => ({
        [SYSTEM_CLOCK]: node =>
          context.report({node, message: 'Read the injected clock.'}),
      }),
    },
  },
};
