import fs from "node:fs";
import path from "node:path";

import { resolveFromRoot } from "../../stack/paths";
import { compileStylesheet } from "../compileStylesheet";
import { listClassNames } from "../listClassNames";

const SOURCE_DIRECTORY = resolveFromRoot("app/src");

function listClassUses() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith(".js") && !filePath.includes("__tests__"))
    .flatMap((filePath) => {
      const source = fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), "utf8");
      return listClassNames(source).map((className) => ({ filePath, className }));
    });
}

test("lists the classes of attributes and class variables, but no other string", () => {
  const source = `
    const stateClassName = kind === "wide" ? "grow" : "shrink";
    <View role="img" className={\`p-4 \${isOn ? "bg-card" : ""}\`} />;
  `;
  expect(listClassNames(source)).toEqual(["grow", "shrink", "p-4", "bg-card"]);
});

describe.each(["ios", "android"])("on %s", (platform) => {
  let classUses;
  const listUsesWhere = (predicate) =>
    classUses.filter(({ rule }) => predicate(rule)).map(({ filePath, className }) => `${filePath}: ${className}`);

  beforeAll(() => {
    const { rules } = compileStylesheet(platform);
    classUses = listClassUses().map((use) => ({ ...use, rule: rules[use.className] }));
  });

  test("every class exists", () => {
    expect(listUsesWhere((rule) => !rule)).toEqual([]);
  });

  test("every class has only supported properties and values", () => {
    expect(listUsesWhere((rule) => rule?.warnings)).toEqual([]);
  });

  // Shadow, transform and transition classes do. NativeWind remounts a view that gains one after its first render.
  test("no class sets a variable, an animation or a container", () => {
    expect(listUsesWhere((rule) => rule?.variables || rule?.animation || rule?.container)).toEqual([]);
  });
});
