paths:
  /shifts:
    get:
      operationId: listShifts
      summary: Shifts by name, with today's values. A host gets only their own.
      x-access: [admin, hr, host]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of shifts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftList' }
    post:
      operationId: createShift
      summary: Adds a shift. Its first values extend back without limit.
      x-access: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShiftInput' }
      responses:
        '201':
          description: The new shift.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shift' }
  /shifts/{id}:
    get:
      operationId: getShift
      summary: One shift, with today's values.
      x-access: [admin, hr]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The shift.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shift' }
    put:
      operationId: updateShift
      summary: Changes a shift's values from a date until its next dated change. Earlier days stay.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShiftUpdate' }
      responses:
        '200':
          description: The shift.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shift' }
    delete:
      operationId: deleteShift
      summary: Deletes a shift. One that active people work now or later gets 409.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': { description: The shift is deleted. Past days keep its values. }
  /shift-assignments:
    post:
      operationId: assignShift
      summary: Gives people a shift, or none, from a date until their next dated assignment.
      x-access: [admin, hr]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShiftAssignmentInput' }
      responses:
        '200':
          description: How many people the assignment covers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftAssignmentResult' }
  /holidays:
    get:
      operationId: listHolidays
      summary: Holidays by date.
      x-access: [admin, hr, host]
      parameters:
        - $ref: '#/components/parameters/SiteFilter'
        - { name: from, in: query, schema: { type: string, format: date } }
        - { name: to, in: query, schema: { type: string, format: date } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of holidays.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HolidayList' }
    post:
      operationId: createHoliday
      summary: Adds a holiday at one site, and recomputes that day.
      x-access: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HolidayInput' }
      responses:
        '201':
          description: The new holiday.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Holiday' }
  /holidays/{id}:
    delete:
      operationId: deleteHoliday
      summary: Removes a holiday, and recomputes that day.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': { description: The holiday is removed. }
  /policy:
    get:
      operationId: getPolicy
      summary: The organisation's attendance and anti-passback policy.
      x-access: [admin, hr]
      responses:
        '200':
          description: The policy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Policy' }
    put:
      operationId: updatePolicy
      summary: Changes the policy. A new worked-time method applies from today at each site.
      x-access: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Policy' }
      responses:
        '200':
          description: The policy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Policy' }
components:
  schemas:
    ShiftWeekOff:
      type: array
      description: Weekdays off; 0 is Sunday.
      maxItems: 7
      items: { type: integer, minimum: 0, maximum: 6 }
    ShiftInput:
      type: object
      required: [name, start, end]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 100 }
        start: { type: string, format: time-of-day }
        end: { type: string, format: time-of-day, description: Before `start` for a night shift. }
        graceMin: { type: integer, minimum: 0, maximum: 1440, default: 0 }
        overtimeAfterMin: { type: integer, minimum: 0, maximum: 1440, default: 0 }
        weekOff: { $ref: '#/components/schemas/ShiftWeekOff' }
    ShiftUpdate:
      type: object
      required: [name, start, end, graceMin, overtimeAfterMin, weekOff, version]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        start: { type: string, format: time-of-day }
        end: { type: string, format: time-of-day }
        graceMin: { type: integer, minimum: 0, maximum: 1440 }
        overtimeAfterMin: { type: integer, minimum: 0, maximum: 1440 }
        weekOff: { $ref: '#/components/schemas/ShiftWeekOff' }
        effectiveFrom:
          type: string
          format: date
          description: Within 366 days of today. Defaults to the organisation's current date.
        version: { $ref: '#/components/schemas/Version' }
    Shift:
      type: object
      required:
        [id, name, start, end, graceMin, overtimeAfterMin, weekOff, personCount, periods, version]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        start: { type: string }
        end: { type: string }
        graceMin: { type: integer }
        overtimeAfterMin: { type: integer }
        weekOff: { $ref: '#/components/schemas/ShiftWeekOff' }
        personCount:
          type: integer
          description: Active people on the shift today, among those the caller may read.
        periods:
          type: array
          description: The shift's values over time, oldest first.
          items: { $ref: '#/components/schemas/ShiftPeriod' }
        version: { $ref: '#/components/schemas/Version' }
    ShiftPeriod:
      type: object
      required: [start, end, graceMin, overtimeAfterMin, weekOff]
      properties:
        effectiveFrom: { type: string, format: date, description: Absent on the first period. }
        start: { type: string }
        end: { type: string }
        graceMin: { type: integer }
        overtimeAfterMin: { type: integer }
        weekOff: { $ref: '#/components/schemas/ShiftWeekOff' }
    ShiftList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Shift' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    ShiftAssignmentInput:
      type: object
      required: [personIds]
      properties:
        personIds:
          { type: array, minItems: 1, maxItems: 5000, uniqueItems: true, items: { type: string, format: uuid } }
        shiftId: { type: string, format: uuid, description: Absent for no shift. }
        effectiveFrom:
          type: string
          format: date
          description: Within 366 days of today. Defaults to today at each person's site.
    ShiftAssignmentResult:
      type: object
      required: [personCount]
      properties:
        personCount: { type: integer }
    HolidayInput:
      type: object
      required: [siteId, date, name]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        date: { type: string, format: date }
        name: { type: string, minLength: 1, maxLength: 100 }
    Holiday:
      type: object
      required: [id, siteId, siteName, date, name]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        date: { type: string, format: date }
        name: { type: string }
    HolidayList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Holiday' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    WorkedTimeMethod: { type: string, enum: [firstInLastOut, pairs] }
    Policy:
      type: object
      required: [workedTimeMethod, version]
      properties:
        workedTimeMethod: { $ref: '#/components/schemas/WorkedTimeMethod' }
        antiPassbackResetHours:
          type: integer
          minimum: 1
          maximum: 168
          description: Hours after a person's last swipe at which anti-passback forgets it. Absent is never.
        version: { $ref: '#/components/schemas/Version' }
