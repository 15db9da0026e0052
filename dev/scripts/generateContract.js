// Writes the app's view of server/openapi.yaml: API types for JSDoc, and enums and limits for validation.
const fs = require("node:fs/promises");
const path = require("node:path");
const { default: createApiTypes, astToString } = require("openapi-typescript");
const prettier = require("prettier");
const YAML = require("yaml");
const { resolveFromRoot } = require("../stack/paths");

const HEADER = "// Generated from server/openapi.yaml by `npm run generate`. Do not edit.\n\n";
const LIMIT_KEYWORDS = ["minLength", "maxLength", "minimum", "maximum", "minItems", "maxItems", "pattern"];

/** Returns [name, schema] for each schema, and ["Schema.property", schema] for each of its properties. */
function listSchemas(contract) {
  return Object.entries(contract.components.schemas).flatMap(([name, schema]) => [
    [name, schema],
    ...Object.entries(schema.properties ?? {}).map(([property, value]) => [`${name}.${property}`, value]),
  ]);
}

function renderConstants(contract) {
  const enums = {};
  const limits = {};
  for (const [name, schema] of listSchemas(contract)) {
    if (schema.enum) enums[name] = schema.enum;
    const limitEntries = Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword));
    if (limitEntries.length > 0) limits[name] = Object.fromEntries(limitEntries);
  }
  const source = `export const ENUMS = ${JSON.stringify(enums)};\n\nexport const LIMITS = ${JSON.stringify(limits)};`;
  return prettier.format(source, { parser: "babel", printWidth: 120 });
}

async function writeGeneratedFile(relativePath, source) {
  const filePath = resolveFromRoot(relativePath);
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.writeFile(filePath, HEADER + source);
}

async function generateContract() {
  const contract = YAML.parse(await fs.readFile(resolveFromRoot("server/openapi.yaml"), "utf8"));
  await writeGeneratedFile("app/src/entities/generated/contract.js", await renderConstants(contract));
  await writeGeneratedFile("app/src/services/api/generated/schema.d.ts", astToString(await createApiTypes(contract)));
}

generateContract();
