package: api
output: internal/api/api.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # Socket events are referenced by no path.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  # httpapi mounts these routes by hand.
  exclude-tags: [rows, raw]
