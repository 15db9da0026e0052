const { parseSync, traverse } = require("@babel/core");

const CLASS_HOLDER_PATTERN = /class_?names?$/i;

/** Matches a `className` attribute, property or default, and a variable or function named like `stateClassName`. */
function isClassHolder({ node }) {
  const identifier = node.id ?? node.key ?? node.left ?? node.name;
  return CLASS_HOLDER_PATTERN.test(identifier?.name ?? "");
}

/** Returns the class names in the string literals of the JavaScript `source`. */
function listClassNames(source) {
  const classNames = [];
  function collectClassNames(path, text) {
    const isComparison = path.parentPath.isBinaryExpression();
    if (!isComparison && path.findParent(isClassHolder)) classNames.push(...text.split(/\s+/).filter(Boolean));
  }
  traverse(parseSync(source, { configFile: false, parserOpts: { plugins: ["jsx"] } }), {
    StringLiteral: (path) => collectClassNames(path, path.node.value),
    TemplateElement: (path) => collectClassNames(path, path.node.value.cooked),
  });
  return classNames;
}

module.exports = { listClassNames };
