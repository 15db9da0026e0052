version: "2"
run:
  build-tags: [databasecrash]
linters:
  default: standard
  enable: [bodyclose, copyloopvar, errorlint, modernize, nilerr, revive, unconvert, unparam, usestdlibvars, usetesting]
  exclusions:
    presets: [std-error-handling, comments]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [fretless]
