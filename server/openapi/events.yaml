paths:
  /door-events:
    get:
      operationId: listDoorEvents
      summary: Swipes and their results, newest first. A host gets only their own punches.
      x-access: [admin, operator, hr, host]
      parameters:
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/DoorFilter'
        - { name: personId, in: query, schema: { type: string, format: uuid } }
        - name: result
          in: query
          description: Repeat it for several results.
          schema:
            type: array
            maxItems: 5
            items: { $ref: '#/components/schemas/AccessResult' }
        - $ref: '#/components/parameters/FirstSiteDate'
        - $ref: '#/components/parameters/LastSiteDate'
        - name: until
          in: query
          description: Leaves out the events after this instant.
          schema: { type: string, format: date-time }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of door events.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DoorEventList' }
  /people-on-site:
    get:
      operationId: listPeopleOnSite
      summary: People who entered in the last 24 hours and have not left, by name.
      x-access: [admin, operator, hr]
      parameters:
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/SearchFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of people.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonOnSiteList' }
  /late-arrivals:
    get:
      operationId: listLateArrivals
      summary: People who arrived late since midnight at their site, latest first.
      x-access: [admin, operator, hr]
      parameters:
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of late arrivals.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LateArrivalList' }
components:
  parameters:
    DoorFilter: { name: doorId, in: query, schema: { type: string, format: uuid } }
    FirstSiteDate:
      name: from
      in: query
      description: The first date to include, in each site's time zone.
      schema: { type: string, format: date }
    LastSiteDate:
      name: to
      in: query
      description: The last date to include, in each site's time zone.
      schema: { type: string, format: date }
  schemas:
    DoorEvent:
      type: object
      required: [id, siteId, siteName, doorId, doorName, result, at, deviceSeq]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        doorId: { type: string, format: uuid }
        doorName: { type: string }
        personId: { type: string, format: uuid }
        personName: { type: string }
        personSiteId:
          type: string
          format: uuid
          description: The person's own site. Left out, with `employeeCode`, if it is not the caller's.
        employeeCode: { type: string }
        credentialId: { type: string, format: uuid }
        credentialKind: { $ref: '#/components/schemas/CredentialKind' }
        credentialValue:
          type: string
          description: An unknown card's number or template reference. Only an admin gets it.
        direction: { $ref: '#/components/schemas/Direction' }
        result: { $ref: '#/components/schemas/AccessResult' }
        denialReason: { $ref: '#/components/schemas/DenialReason' }
        warning: { $ref: '#/components/schemas/AccessWarning' }
        clockFlag: { $ref: '#/components/schemas/ClockFlag' }
        decidedBy: { $ref: '#/components/schemas/AccessDecider' }
        at: { type: string, format: date-time }
        deviceSeq: { type: integer, format: int64 }
    DoorEventList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DoorEvent' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PersonOnSite:
      type: object
      required: [personId, fullName, siteId, lastDoorName, lastAt]
      properties:
        personId: { type: string, format: uuid }
        fullName: { type: string }
        personSiteId:
          type: string
          format: uuid
          description: The person's own site. Left out, with `employeeCode`, if it is not the caller's.
        employeeCode: { type: string }
        siteId: { type: string, format: uuid, description: The site that the person is inside. }
        lastDoorName: { type: string }
        lastAt: { type: string, format: date-time }
    PersonOnSiteList:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PersonOnSite' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer, description: 'Everyone on site, whatever the search.' }
    LateArrival:
      type: object
      required: [personId, fullName, employeeCode, siteId, date, firstIn]
      properties:
        personId: { type: string, format: uuid }
        fullName: { type: string }
        employeeCode: { type: string }
        siteId: { type: string, format: uuid }
        date: { type: string, format: date, description: The date on which the shift started. }
        firstIn: { type: string, format: date-time }
        lateMin:
          type: integer
          description: Left out for an operator, who could infer a half day of leave from it.
    LateArrivalList:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LateArrival' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer }
