paths:
  /audit-entries:
    get:
      operationId: listAuditEntries
      summary: Who changed what, newest first.
      x-access: [admin]
      parameters:
        - { name: actorUserId, in: query, schema: { type: string, format: uuid } }
        - { name: entityType, in: query, schema: { type: string, maxLength: 64 } }
        - name: entityId
          in: query
          description: A person's id also matches the entries about their credentials.
          schema: { type: string, format: uuid }
        - name: siteId
          in: query
          description: Leaves out entries that concern the whole organisation.
          schema: { type: string, format: uuid }
        - name: from
          in: query
          description: First date, in the time zone of `siteId` or else the organisation's.
          schema: { type: string, format: date }
        - { name: to, in: query, description: Last date., schema: { type: string, format: date } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryList' }
  /audit-filter-options:
    get:
      operationId: getAuditFilterOptions
      summary: The kinds of record in the log, and the first 50 users by name who have an entry.
      x-access: [admin]
      parameters:
        - { name: actorSearch, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: Values for the filters of `listAuditEntries`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditFilterOptions' }
components:
  schemas:
    AuditEntry:
      type: object
      required: [id, action, entityType, entityId, entityName, at]
      properties:
        id: { type: string, format: uuid }
        actorUserId:
          type: string
          format: uuid
          description: Absent for the command line and periodic jobs.
        actorName: { type: string }
        action: { type: string, description: 'A past-tense verb in camel case, such as `created`.' }
        entityType: { type: string, description: 'A noun in camel case, such as `accessGroup`.' }
        entityId: { type: string, format: uuid }
        entityName: { type: string, description: The record's name at the time. }
        siteName: { type: string }
        before: { $ref: '#/components/schemas/AuditSnapshot' }
        after: { $ref: '#/components/schemas/AuditSnapshot' }
        at: { type: string, format: date-time, description: In the time zone of `from` and `to`. }
    AuditSnapshot:
      type: object
      description: A record's values, in the order in which they read best.
      additionalProperties: true
      x-go-type: jsontext.Value
      x-go-type-import: { path: github.com/go-json-experiment/json/jsontext }
    AuditEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    AuditFilterOptions:
      type: object
      required: [entityTypes, actors]
      properties:
        entityTypes: { type: array, items: { type: string } }
        actors: { type: array, items: { $ref: '#/components/schemas/AuditActor' } }
    AuditActor:
      type: object
      required: [id, displayName, email]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
