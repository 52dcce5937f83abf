paths:
  /attendance-days:
    get:
      operationId: listAttendanceDays
      summary: Days by person's name, then date. A host gets only their own.
      description: |
        The range is at most 366 days. With a `status` other than `all` and no `personId`, it is at
        most 31 days.
      x-access: [admin, hr, host]
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
        - { name: personId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/SiteFilter'
        - name: status
          in: query
          description: Without it, the list has every day that has a status.
          schema: { $ref: '#/components/schemas/AttendanceFilter' }
        - $ref: '#/components/parameters/SearchFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendanceDayList' }
  /attendance-totals:
    get:
      operationId: getAttendanceTotals
      summary: Totals of the days that `GET /attendance-days` lists.
      description: The range is at most 31 days, or 366 with a `personId`.
      x-access: [admin, hr, host]
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
        - { name: personId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/SiteFilter'
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendanceTotals' }
  /people/{id}/attendance-days/{date}:
    get:
      operationId: getAttendanceDay
      summary: One day, with the punches and the schedule that its figures come from.
      x-access: [admin, hr, host]
      parameters:
        - $ref: '#/components/parameters/PathId'
        - { name: date, in: path, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: The day.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendanceDayDetail' }
components:
  schemas:
    AttendanceStatus:
      { type: string, enum: [present, absent, leave, weekOff, holiday, incomplete] }
    AttendanceFilter:
      type: string
      description: A status, or a property of the day. `all` includes days that have no status yet.
      enum:
        - all
        - present
        - absent
        - leave
        - weekOff
        - holiday
        - incomplete
        - late
        - early
        - overtime
        - notInYet
        - punchedDuringLeave
    OvertimeState: { type: string, enum: [pending, approved, rejected] }
    ShiftPart:
      type: string
      description: The part of a shift that is due. It is `none` on a day off and a full day of leave.
      enum: [whole, firstHalf, secondHalf, none]
    AttendanceDay:
      type: object
      description: |
        `status` is absent on a working day without punches until its shift ends, and on a day with
        neither shift nor punches.
      required:
        - personId
        - personName
        - employeeCode
        - siteId
        - date
        - workedMin
        - lateMin
        - earlyMin
        - overtimeMin
        - approvedOvertimeMin
        - leaveDays
        - isAtWork
        - hasPunchesDuringLeave
      properties:
        personId: { type: string, format: uuid }
        personName: { type: string }
        employeeCode: { type: string }
        siteId: { type: string, format: uuid, description: The person's site on that date. }
        date: { type: string, format: date }
        status: { $ref: '#/components/schemas/AttendanceStatus' }
        firstIn: { type: string, format: date-time }
        lastOut: { type: string, format: date-time }
        workedMin: { type: integer }
        lateMin: { type: integer }
        earlyMin: { type: integer }
        overtimeMin: { type: integer }
        approvedOvertimeMin: { type: integer }
        overtimeState: { $ref: '#/components/schemas/OvertimeState' }
        shiftStart: { type: string, description: 'HH:mm' }
        shiftEnd: { type: string, description: 'HH:mm' }
        duePart: { $ref: '#/components/schemas/ShiftPart' }
        holidayName: { type: string }
        leaveDays: { type: number, description: 'Approved leave on this day: 0, 0.5 or 1.' }
        isAtWork: { type: boolean, description: The last punch is an in whose out is not overdue. }
        hasPunchesDuringLeave: { type: boolean }
    AttendanceDayList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AttendanceDay' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    AttendanceTotals:
      type: object
      description: Each count is the number of days that the filter of the same name selects.
      required:
        - present
        - absent
        - leave
        - weekOff
        - holiday
        - incomplete
        - late
        - early
        - overtime
        - notInYet
        - punchedDuringLeave
        - leaveDays
        - workedMin
        - lateMin
        - earlyMin
        - overtimeMin
        - approvedOvertimeMin
      properties:
        present: { type: integer }
        absent: { type: integer }
        leave: { type: integer }
        weekOff: { type: integer }
        holiday: { type: integer }
        incomplete: { type: integer }
        late: { type: integer }
        early: { type: integer }
        overtime: { type: integer }
        notInYet: { type: integer }
        punchedDuringLeave: { type: integer }
        leaveDays: { type: number, description: Includes half days. }
        workedMin: { type: integer }
        lateMin: { type: integer }
        earlyMin: { type: integer }
        overtimeMin: { type: integer }
        approvedOvertimeMin: { type: integer }
    AttendanceDayDetail:
      type: object
      required: [day, siteName, dayStart, dayEnd, workedTimeMethod, isWeekOff, leaveTypeNames, punches]
      properties:
        day: { $ref: '#/components/schemas/AttendanceDay' }
        siteName: { type: string }
        dayStart:
          type: string
          format: date-time
          description: Punches from here until `dayEnd` belong to this day.
        dayEnd: { type: string, format: date-time }
        workedTimeMethod: { $ref: '#/components/schemas/WorkedTimeMethod' }
        shift: { $ref: '#/components/schemas/AttendanceShift' }
        duty: { $ref: '#/components/schemas/AttendanceDuty' }
        isWeekOff: { type: boolean }
        leaveTypeNames: { type: array, items: { type: string } }
        punches: { type: array, items: { $ref: '#/components/schemas/AttendancePunch' } }
    AttendanceShift:
      type: object
      required: [name, graceMin, overtimeAfterMin]
      properties:
        name: { type: string }
        graceMin: { type: integer }
        overtimeAfterMin: { type: integer }
    AttendanceDuty:
      type: object
      description: The part of the shift that is due. Absent on a day off and a full day of leave.
      required: [start, end, lengthMin]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        lengthMin: { type: integer }
    AttendancePunchSource: { type: string, enum: [door, correction] }
    AttendancePunchIgnoredReason: { type: string, enum: [repeat, corrected] }
    AttendancePunch:
      type: object
      required: [id, at, direction, source, isDirectionDerived]
      properties:
        id: { type: string, format: uuid, description: Of the door event or the correction. }
        at: { type: string, format: date-time }
        direction: { $ref: '#/components/schemas/Direction' }
        isDirectionDerived: { type: boolean, description: The terminal reports no direction. }
        source: { $ref: '#/components/schemas/AttendancePunchSource' }
        doorName: { type: string }
        ignoredReason: { $ref: '#/components/schemas/AttendancePunchIgnoredReason' }
        correctionReason:
          { type: string, description: Of the correction that added or removed this punch. }
        approvedByName: { type: string }
