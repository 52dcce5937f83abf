paths:
  /people:
    get:
      operationId: listPeople
      summary: People in name order. `search` matches name, employee code and card number.
      x-access: [admin, operator, hr]
      parameters:
        - $ref: '#/components/parameters/SearchFilter'
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/PersonAccessGroupFilter'
        - $ref: '#/components/parameters/PersonShiftFilter'
        - $ref: '#/components/parameters/PersonActiveFilter'
        - $ref: '#/components/parameters/PersonCardFilter'
        - $ref: '#/components/parameters/PersonHasAccessGroupFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of people.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonList' }
    post:
      operationId: createPerson
      summary: Adds an active person, within the edition's people limit.
      x-access: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PersonInput' }
      responses:
        '201':
          description: The new person.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Person' }
  /person-summaries:
    get:
      operationId: listPersonSummaries
      summary: Everyone that `listPeople` would list, in one answer. Over 5,000 matches get 422.
      x-access: [admin, operator, hr]
      parameters:
        - $ref: '#/components/parameters/SearchFilter'
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/PersonAccessGroupFilter'
        - $ref: '#/components/parameters/PersonShiftFilter'
        - $ref: '#/components/parameters/PersonActiveFilter'
        - $ref: '#/components/parameters/PersonCardFilter'
        - $ref: '#/components/parameters/PersonHasAccessGroupFilter'
      responses:
        '200':
          description: The matching people in name order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonSummaryList' }
  /people/{id}:
    get:
      operationId: getPerson
      summary: One person.
      x-access: [admin, operator, hr]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The person.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Person' }
    put:
      operationId: updatePerson
      summary: Replaces a person's details.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PersonUpdate' }
      responses:
        '200':
          description: The edited person.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Person' }
  /people/{id}/deactivate:
    post:
      operationId: deactivatePerson
      summary: Denies the person at every door, and stops counting their absence.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The inactive person.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Person' }
  /people/{id}/reactivate:
    post:
      operationId: reactivatePerson
      summary: Makes a person active again, within the edition's people limit.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The active person.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Person' }
  /access-group-assignments:
    post:
      operationId: assignAccessGroup
      summary: Moves people into an access group, all of them or none.
      x-access: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccessGroupAssignmentInput' }
      responses:
        '204': { description: Each person is in the group. }
components:
  parameters:
    PersonAccessGroupFilter:
      name: accessGroupId
      in: query
      description: For admins and operators.
      schema: { type: string, format: uuid }
    PersonShiftFilter:
      name: shiftId
      in: query
      description: Today's shift. For admins and HR.
      schema: { type: string, format: uuid }
    PersonActiveFilter: { name: active, in: query, schema: { type: boolean } }
    PersonCardFilter:
      name: hasCard
      in: query
      description: Whether the person holds a card that is not revoked. For admins and operators.
      schema: { type: boolean }
    PersonHasAccessGroupFilter:
      name: hasAccessGroup
      in: query
      description: Whether the person is in any access group. For admins and operators.
      schema: { type: boolean }
  schemas:
    Person:
      type: object
      description: HR gets no access group or credentials, and an operator no shift.
      required:
        - id
        - orgId
        - siteId
        - siteName
        - employeeCode
        - fullName
        - active
        - startDate
        - version
        - createdAt
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        employeeCode: { type: string }
        fullName: { type: string }
        email: { type: string }
        phone: { type: string, description: E.164. }
        formattedPhone: { type: string }
        accessGroupId: { type: string, format: uuid }
        accessGroupName: { type: string }
        shiftId: { type: string, format: uuid, description: The shift on the site's current date. }
        shiftName: { type: string }
        active: { type: boolean }
        startDate: { type: string, format: date }
        userId:
          type: string
          format: uuid
          description: The active user who is linked to this person. For admins.
        presence: { $ref: '#/components/schemas/PersonPresence' }
        credentials:
          type: array
          description: Newest first. Empty when the person has none, and absent for HR.
          items: { $ref: '#/components/schemas/PersonCredential' }
          x-omitempty: false
          x-omitzero: true
        version: { $ref: '#/components/schemas/Version' }
        createdAt: { type: string, format: date-time }
    PersonPresence:
      type: object
      description: The person's latest passage through a perimeter door of the caller's sites.
      required: [isOnSite, inside, siteId, siteName, doorName, lastAt]
      properties:
        isOnSite: { type: boolean, description: 'Inside, and seen in the last 24 hours.' }
        inside: { type: boolean }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        doorName: { type: string }
        lastAt: { type: string, format: date-time }
    PersonList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Person' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount:
          type: integer
          description: On the first page of a list without `search`, `shiftId` and `hasCard`.
    PersonSummary:
      type: object
      required: [id, fullName, employeeCode]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        employeeCode: { type: string }
    PersonSummaryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PersonSummary' } }
    EmployeeCode: { type: string, minLength: 1, maxLength: 64 }
    PersonName: { type: string, minLength: 1, maxLength: 120 }
    PersonPhone:
      type: string
      maxLength: 40
      description: A number without a leading `+` is read as one of the site's country.
    PersonInput:
      type: object
      required: [siteId, employeeCode, fullName]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        employeeCode: { $ref: '#/components/schemas/EmployeeCode' }
        fullName: { $ref: '#/components/schemas/PersonName' }
        email: { type: string, format: email }
        phone: { $ref: '#/components/schemas/PersonPhone' }
        accessGroupId: { type: string, format: uuid }
        shiftId: { type: string, format: uuid }
        startDate: { type: string, format: date, description: Defaults to the site's current date. }
    PersonUpdate:
      type: object
      required: [siteId, employeeCode, fullName, startDate, version]
      properties:
        siteId: { type: string, format: uuid }
        employeeCode: { $ref: '#/components/schemas/EmployeeCode' }
        fullName: { $ref: '#/components/schemas/PersonName' }
        email: { type: string, format: email }
        phone: { $ref: '#/components/schemas/PersonPhone' }
        accessGroupId: { type: string, format: uuid }
        shiftChange: { $ref: '#/components/schemas/PersonShiftChange' }
        startDate: { type: string, format: date }
        version: { $ref: '#/components/schemas/Version' }
    PersonShiftChange:
      type: object
      description: |
        Applies from the site's current date. An edit without it leaves the person's shift
        assignments alone, so it cannot undo one that was made in the meantime.
      properties:
        shiftId: { type: string, format: uuid, description: Absent for no shift. }
    AccessGroupAssignmentInput:
      type: object
      required: [personIds, accessGroupId]
      properties:
        personIds:
          type: array
          minItems: 1
          maxItems: 5000
          uniqueItems: true
          items: { type: string, format: uuid }
        accessGroupId: { type: string, format: uuid }
