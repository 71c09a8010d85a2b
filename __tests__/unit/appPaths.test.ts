import ts from 'typescript';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();

/** Every text that an expression can be. `{}` stands for a part that is not known, such as an id. */
function textsOf(node: ts.Node, checker: ts.TypeChecker): string[] {
  if (ts.isTemplateExpression(node)) {
    return node.templateSpans.reduce(
      (starts, { expression, literal }) =>
        starts.flatMap((start) =>
          textsOf(expression, checker).map((text) => start + text + literal.text),
        ),
      [node.head.text],
    );
  }
  const type = checker.getTypeAtLocation(node);
  return (type.isUnion() ? type.types : [type]).map((each) =>
    each.isStringLiteral() ? each.value : '{}',
  );
}

/** The method and path of each call that the app can make. */
function callsOfTheApp(): string[] {
  const files = ts.sys.readDirectory('src/state', ['.ts']);
  const options = { strict: true, moduleResolution: ts.ModuleResolutionKind.Bundler };
  const program = ts.createProgram(files, options);
  const checker = program.getTypeChecker();
  const calls: string[] = [];

  function visit(node: ts.Node) {
    ts.forEachChild(node, visit);
    if (!ts.isObjectLiteralExpression(node)) return;
    const valuesOf = (name: string) => {
      const property = node.properties.find((each) => each.name?.getText() === name);
      return property && textsOf(property.initializer ?? property.name, checker);
    };
    // A patch of the cache has a path too.
    if (valuesOf('op')) return;
    for (const path of valuesOf('path') ?? [])
      for (const method of valuesOf('method') ?? ['GET']) calls.push(`${method} ${path}`);
  }
  for (const file of files) visit(program.getSourceFile(file)!);
  return calls;
}

test('every call of the app names a route of the server', () => {
  const routes = Object.entries(server.app.swagger().paths!).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{\w+}/g, '{}')}`),
  );
  const calls = callsOfTheApp();
  expect(calls.length).toBeGreaterThan(60);
  expect(calls.filter((call) => !routes.includes(call))).toEqual([]);
});
