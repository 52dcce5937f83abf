paths:
  /sites/{id}/roster:
    get:
      operationId: getRoster
      summary: Everyone inside a site, and those who left during its running roll call.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The whole list, compact enough for a phone to keep.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Roster' }
  /sites/{id}/roll-call:
    get:
      operationId: getSiteRollCall
      summary: The site's running or just ended roll call, with its marks.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: An empty object when there is none.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteRollCall' }
  /roll-calls:
    get:
      operationId: listRollCalls
      summary: Roll calls, newest first.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - { name: isRunning, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: A page of roll calls.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RollCallList' }
  /roll-calls/{id}:
    get:
      operationId: getRollCall
      summary: A roll call, by any ID under which it was started.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The roll call.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RollCall' }
    put:
      operationId: mergeRollCall
      summary: Starts a roll call, marks occupants, ends it or resumes it.
      description: |
        The client chooses the ID. A new ID joins the site's roll call that overlaps it in time or
        has the same alarm. Each occupant's latest mark wins, also after the end. A request can be
        repeated safely.
      x-access: [admin, operator]
      x-skip-idempotency: true
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RollCallChanges' }
      responses:
        '200':
          description: The merged roll call, whose `id` may differ from the one in the path.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RollCall' }
  /roll-calls/{id}/entries:
    get:
      operationId: listRollCallEntries
      summary: The report of an ended roll call, with the missing first.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RollCallEntryList' }
  /roll-calls/{id}/csv:
    get:
      operationId: exportRollCall
      summary: The report of an ended roll call as CSV.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: One row for each occupant.
          content:
            text/csv:
              schema: { type: string, format: binary }
  /roll-calls/{id}/printout:
    get:
      operationId: getRollCallPrintout
      summary: The report of an ended roll call as a page to print.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: A self-contained HTML document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RollCallPrintout' }
components:
  schemas:
    Roster:
      type: object
      required: [generatedAt, doorNames, people, visitors]
      properties:
        generatedAt: { type: string, format: date-time }
        doorNames: { type: array, items: { type: string } }
        people: { $ref: '#/components/schemas/RosterPeople' }
        visitors: { type: array, items: { $ref: '#/components/schemas/RosterVisitor' } }
    RosterPeople:
      type: object
      description: Columns of equal length, in name order.
      required: [ids, fullNames, phones, badgeDigests, lastDoorIndexes, lastAtMs, isInside]
      properties:
        ids: { type: array, items: { type: string, format: uuid } }
        fullNames: { type: array, items: { type: string } }
        phones: { type: array, items: { type: string }, description: Empty when unknown. }
        badgeDigests:
          type: array
          items: { type: array, items: { $ref: '#/components/schemas/BadgeDigest' } }
        lastDoorIndexes: { type: array, items: { type: integer }, description: Into `doorNames`. }
        lastAtMs: { type: array, items: { type: integer, format: int64 } }
        isInside: { type: array, items: { type: boolean } }
    RosterVisitor:
      type: object
      required: [id, fullName, hostName, badgeDigests, lastAtMs, isInside]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        phone: { type: string }
        hostName: { type: string }
        hostPhone: { type: string }
        badgeDigests: { type: array, items: { $ref: '#/components/schemas/BadgeDigest' } }
        lastAtMs: { type: integer, format: int64, description: The check-in or check-out. }
        isInside: { type: boolean }
    BadgeDigest:
      type: string
      description: |
        The first 12 hexadecimal digits of the SHA-256 of `<siteId>:<code>`, where the code is a
        card number or visitor badge code in upper case without leading zeros.
    RollCallMark:
      type: object
      required: [occupantId, isSafe, atMs]
      properties:
        occupantId: { type: string, format: uuid, description: A person's or a visitor's ID. }
        isSafe: { type: boolean, description: False undoes an earlier mark. }
        atMs: { type: integer, format: int64, minimum: 0, maximum: 9000000000000 }
    RollCallChanges:
      type: object
      required: [siteId, isDrill, startedAt, marks]
      properties:
        siteId: { type: string, format: uuid }
        isDrill: { type: boolean }
        alarmId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        resumedAt: { type: string, format: date-time, description: Cancels an earlier end. }
        endedAt: { type: string, format: date-time }
        marks:
          type: array
          maxItems: 5000
          items: { $ref: '#/components/schemas/RollCallMark' }
    SiteRollCall:
      type: object
      properties:
        current: { $ref: '#/components/schemas/RollCallProgress' }
    RollCallProgress:
      type: object
      required: [id, aliasIds, isDrill, startedAt, marks]
      properties:
        id: { type: string, format: uuid }
        aliasIds:
          type: array
          description: Every ID under which it was started, including `id`.
          items: { type: string, format: uuid }
        isDrill: { type: boolean }
        alarmId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        endedByName: { type: string }
        marks: { type: array, items: { $ref: '#/components/schemas/RollCallMark' } }
    RollCall:
      type: object
      required: [id, siteId, siteName, isDrill, startedAt, startedByName]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        isDrill: { type: boolean }
        alarmId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        startedByName: { type: string }
        endedAt: { type: string, format: date-time }
        endedByName: { type: string, description: Absent when the next roll call ended this one. }
        totals: { $ref: '#/components/schemas/RollCallTotals' }
    RollCallTotals:
      type: object
      description: Present once the roll call has ended.
      required: [missingCount, leftCount, safeCount, staleCount]
      properties:
        missingCount: { type: integer, description: Includes those who re-entered. }
        leftCount: { type: integer }
        safeCount: { type: integer }
        staleCount: { type: integer }
    RollCallList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RollCall' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    OccupantStatus:
      type: string
      description: |
        `reentered` came in after being marked safe. `stale` is inside by the records, but was not
        seen in the 24 hours before the start. `left` swiped or checked out and was not marked.
      enum: [reentered, missing, stale, left, safe]
    RollCallEntry:
      type: object
      required: [id, fullName, status]
      properties:
        id: { type: string, format: uuid, description: A person's or a visitor's ID. }
        fullName: { type: string }
        phone: { type: string }
        hostName: { type: string, description: Present for a visitor. }
        status: { $ref: '#/components/schemas/OccupantStatus' }
        lastDoorName: { type: string }
        lastAt: { type: string, format: date-time }
        markedAt: { type: string, format: date-time }
        markedByName: { type: string }
    RollCallEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RollCallEntry' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    RollCallPrintout:
      type: object
      required: [html]
      properties:
        html: { type: string }
