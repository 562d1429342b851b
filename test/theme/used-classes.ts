import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

const SRC = join(__dirname, '../../src');

function descendants(node) {
  const found = [node];
  ts.forEachChild(node, child => void found.push(...descendants(child)));
  return found;
}

/** The texts that an expression can give, but not those it only compares. */
function textsOf(node, constants) {
  const all = nodes => nodes.flatMap(each => textsOf(each, constants));
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node))
    return [node.text];
  if (ts.isIdentifier(node)) return all(constants(node));
  if (ts.isConditionalExpression(node))
    return all([node.whenTrue, node.whenFalse]);
  if (ts.isBinaryExpression(node)) return all([node.right]);
  if (ts.isPropertyAssignment(node)) return all([node.initializer]);
  if (ts.isShorthandPropertyAssignment(node)) return [];
  if (ts.isAccessExpression(node)) return all([node.expression]);
  return all(node.getChildren());
}

/** Every word that a `className` prop in src/ can be given. */
export function usedClasses() {
  const nodes = readdirSync(SRC, { recursive: true, encoding: 'utf8' })
    .filter(file => /\.tsx?$/.test(file))
    .flatMap(file => {
      const text = readFileSync(join(SRC, file), 'utf8');
      return descendants(
        ts.createSourceFile(file, text, ts.ScriptTarget.Latest, true)
      );
    });
  const declared = nodes.filter(
    node => ts.isVariableDeclaration(node) && node.initializer
  );
  const constants = name =>
    declared
      .filter(
        each =>
          each.name.text === name.text &&
          (each.getSourceFile() === name.getSourceFile() ||
            ts.getCombinedModifierFlags(each) & ts.ModifierFlags.Export)
      )
      .map(({ initializer }) => initializer);
  const words = nodes
    .filter(
      node => ts.isJsxAttribute(node) && /classname$/i.test(node.name.text)
    )
    .flatMap(({ initializer }) => textsOf(initializer, constants))
    .flatMap(text => text.match(/\S+/g) ?? []);
  return [...new Set(words)].sort();
}
