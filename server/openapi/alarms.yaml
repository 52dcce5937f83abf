paths:
  /alarms:
    get:
      operationId: listAlarms
      summary: Open alarms, then acknowledged ones, then resolved ones, each newest first.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/SiteFilter'
        - name: since
          in: query
          description: |
            For polling: the `serverTime` of the previous answer. The first page then holds every
            unresolved alarm, and `limit` (default 500) applies only to the alarms resolved since
            then, with a minute's overlap. It cannot be combined with `from` or `to`.
          schema: { type: string, format: date-time }
          # No year range: a first poll may send an empty value, which is the zero time.
          x-oapi-codegen-extra-tags: { validate: omitnil }
        - { name: state, in: query, schema: { $ref: '#/components/schemas/AlarmState' } }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/AlarmType' } }
        - $ref: '#/components/parameters/DoorFilter'
        - $ref: '#/components/parameters/FirstSiteDate'
        - $ref: '#/components/parameters/LastSiteDate'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of alarms.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlarmList' }
  /alarms/{id}:
    get:
      operationId: getAlarm
      summary: One alarm.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The alarm.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Alarm' }
  /alarms/{id}/ack:
    post:
      operationId: acknowledgeAlarm
      summary: Acknowledges an open alarm. A later acknowledgement succeeds and changes nothing.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlarmAcknowledgeInput' }
      responses:
        '200':
          description: The alarm, with its first acknowledgement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Alarm' }
  /alarms/{id}/resolve:
    post:
      operationId: resolveAlarm
      summary: Resolves an alarm, and acknowledges it if it is open. A resolved alarm gets 409.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlarmResolveInput' }
      responses:
        '200':
          description: The resolved alarm.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Alarm' }
components:
  schemas:
    AlarmType:
      type: string
      enum: [fire, doorHeld, doorForced, tamper, deviceOffline, blocklistHit]
    AlarmState: { type: string, enum: [open, acknowledged, resolved] }
    Alarm:
      type: object
      required: [id, siteId, siteName, type, state, raisedAt]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        doorId: { type: string, format: uuid }
        doorName: { type: string }
        doorState: { $ref: '#/components/schemas/DoorState' }
        visitorId: { type: string, format: uuid }
        visitorName: { type: string }
        type: { $ref: '#/components/schemas/AlarmType' }
        state: { $ref: '#/components/schemas/AlarmState' }
        onsetAt:
          type: string
          format: date-time
          description: When a held door was opened, or an offline reader was last heard from.
        raisedAt: { type: string, format: date-time }
        ackBy: { type: string, format: uuid }
        ackByName: { type: string }
        ackAt: { type: string, format: date-time }
        ackNote: { type: string }
        resolvedBy: { type: string, format: uuid }
        resolvedByName: { type: string }
        resolvedAt: { type: string, format: date-time }
        note: { type: string, description: The note given on resolving. }
    AlarmList:
      type: object
      required: [items, nextCursor, openCount, acknowledgedCount, serverTime]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alarm' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        openCount: { type: integer, description: Under every filter but `state`. }
        acknowledgedCount: { type: integer, description: Under every filter but `state`. }
        serverTime: { type: string, format: date-time, description: The next poll's `since`. }
    AlarmAcknowledgeInput:
      type: object
      properties:
        note: { type: string, maxLength: 1000 }
    AlarmResolveInput:
      type: object
      required: [note]
      properties:
        note: { type: string, minLength: 1, maxLength: 1000 }
