openapi: 3.0.3
info:
  title: Lintel
  version: 1.0.0
  description: |
    Door access, alarms, time attendance and visitors.

    Each operation's `x-access` lists who may call it: user roles, `gateway` or `public`. Any other
    caller gets 401 or 403, and a row outside the caller's organisation or sites is 404.
    Timestamps in responses carry the site's UTC offset. A write may carry an `Idempotency-Key`
    header, unless its operation has `x-skip-idempotency`.
security:
  - bearerToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Answers 200 when the database answers.
      x-access: [public]
      security: []
      responses:
        '200':
          description: The server can take requests.
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      description: A session token, or a gateway key for operations open to `gateway`.
  parameters:
    PathId:
      { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    SiteFilter:
      name: siteId
      in: query
      description: Defaults to every site of the caller.
      schema: { type: string, format: uuid }
    SearchFilter:
      name: search
      in: query
      description: Letter case and accents are ignored.
      schema: { type: string, maxLength: 200 }
    Limit:
      { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 500, default: 50 } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 4000 }
  responses:
    ErrorResponse:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: Stable across releases. }
        message: { type: string, description: Fit to show to a user. }
        fieldErrors:
          type: object
          description: Messages by field path, such as `windows[0].from`.
          additionalProperties: { type: string }
    NextCursor:
      type: string
      nullable: true
      description: Null on the last page.
    Version:
      type: integer
      minimum: 1
      maximum: 2000000000
      description: Grows by 1 with each edit. An edit that carries an older value gets 409.
    Role: { type: string, enum: [admin, operator, hr, host] }
    Edition: { type: string, enum: [small, medium, large] }
    Deployment: { type: string, enum: [clientServer, enterprise] }
    Direction: { type: string, enum: [in, out] }
    CredentialKind: { type: string, enum: [card, biometric, pin] }
    DoorState: { type: string, enum: [closed, open, held, forced, offline] }
    AntiPassbackMode: { type: string, enum: ['off', soft, hard] }
    Driver: { type: string, enum: [api, uhppote, zktecoAdms, hikvisionIsapi] }
    DirectionMode: { type: string, enum: [reported, in, out, alternate] }
    AccessResult:
      type: string
      enum: [granted, deniedRestricted, deniedAntipassback, deniedInterlock, unknownCredential]
