const {createElement, Fragment, Profiler} = require('react');

function checkStrings(node) {
  if (Array.isArray(node)) return node.forEach(checkStrings);
  const children = node?.children ?? [];
  const stray = children.find(child => typeof child === 'string');
  if (stray !== undefined && node.type !== 'Text')
    throw new Error(`"${stray}" is in a ${node.type}, outside Text`);
  children.forEach(checkStrings);
}

/**
 * A phone shows a red error for a string outside Text, and the test renderer
 * does not. The testing library's own option for this crashes in version 13.3.
 */
exports.checkingStrings = render =>
  function renderChecked(element, {wrapper = Fragment, ...options} = {}) {
    const tree = {toJSON: () => null};
    const check = () => checkStrings(tree.toJSON());
    const Checked = ({children}) =>
      createElement(
        Profiler,
        {id: 'strings', onRender: check},
        createElement(wrapper, null, children),
      );

    const result = render(element, {...options, wrapper: Checked});
    tree.toJSON = result.toJSON;
    check();
    return result;
  };
