version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable: [depguard, errorlint, rowserrcheck, unconvert, usestdlibvars]
  settings:
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test', '!**/servertest/**']
          deny:
            - { pkg: lintel/server/dev, desc: production code must not import dev/ }
            - { pkg: lintel/server/internal/servertest, desc: servertest is for tests }
        services:
          files:
            - '**/internal/**'
            - '!$test'
            - '!**/internal/{api,applink,idempotency,server,webreports}/**'
            - '!**/{handler,socket}.go'
          deny:
            - { pkg: github.com/gofiber, desc: Fiber types stay in the HTTP layer }
        rules:
          files: ['**/internal/rules/**']
          deny:
            - { pkg: github.com/gofiber, desc: rules are pure functions }
            - { pkg: gorm.io, desc: rules are pure functions }
            - { pkg: lintel/server/internal/api, desc: the api package imports Fiber }
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [lintel/server]
