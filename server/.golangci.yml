version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - gosec
    - misspell
    - nilerr
    - noctx
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
  exclusions:
    rules:
      # Tests and development tools run commands and open paths that they chose themselves.
      - path: (_test\.go|internal/dev/)
        linters: [gosec]
