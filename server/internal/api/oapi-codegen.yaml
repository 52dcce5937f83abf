package: api
output: api.gen.go
generate:
  models: true
  fiber-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs, HR, UTC, PIN, CSV, SMS]
  type-mapping:
    number:
      default: { type: float64 }
    string:
      formats:
        email: { type: string }
