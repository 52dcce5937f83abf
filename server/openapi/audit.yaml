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
  /audit-entity-types:
    get:
      operationId: listAuditEntityTypes
      summary: The kinds of record that the log holds.
      x-access: [admin]
      responses:
        '200':
          description: The values of `entityType`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntityTypeList' }
  /audit-actors:
    get:
      operationId: listAuditActors
      summary: The users who have an entry in the log, in name order.
      x-access: [admin]
      parameters:
        - name: search
          in: query
          description: Part of a name or e-mail address, in any letter case.
          schema: { type: string, maxLength: 200 }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of users.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditActorList' }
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
    AuditEntityTypeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { type: string } }
    AuditActorList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditActor' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    AuditActor:
      type: object
      required: [id, displayName, email]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
