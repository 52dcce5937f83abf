paths:
  /reports/attendance:
    get:
      operationId: getAttendanceReport
      summary: Each person's days and minutes over the dates, by name.
      x-access: [admin, hr]
      parameters:
        - $ref: '#/components/parameters/ReportFirstDate'
        - $ref: '#/components/parameters/ReportLastDate'
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/ReportFormatChoice'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of the report, or all of it as CSV.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendanceReport' }
            text/csv:
              schema: { type: string }
  /reports/attendance-days:
    get:
      operationId: getAttendanceDayReport
      summary: Each person's days one by one, by name and date, for payroll.
      x-access: [admin, hr]
      parameters:
        - $ref: '#/components/parameters/ReportFirstDate'
        - $ref: '#/components/parameters/ReportLastDate'
        - $ref: '#/components/parameters/SiteFilter'
        - name: status
          in: query
          description: Lists only the days with this status, without a summary.
          schema: { $ref: '#/components/schemas/AttendanceStatus' }
        - $ref: '#/components/parameters/ReportFormatChoice'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of the report, or all of it as CSV.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendanceDayReport' }
            text/csv:
              schema: { type: string }
  /reports/door-events:
    get:
      operationId: getDoorEventReport
      summary: Swipes and their results, newest first.
      x-access: [admin, operator, hr]
      parameters:
        - $ref: '#/components/parameters/ReportFirstDate'
        - $ref: '#/components/parameters/ReportLastDate'
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/ReportFormatChoice'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of the report, or all of it as CSV.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DoorEventReport' }
            text/csv:
              schema: { type: string }
  /reports/alarms:
    get:
      operationId: getAlarmReport
      summary: Alarms with their time to acknowledge and to resolve, newest first.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/ReportFirstDate'
        - $ref: '#/components/parameters/ReportLastDate'
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/ReportFormatChoice'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of the report, or all of it as CSV.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlarmReport' }
            text/csv:
              schema: { type: string }
  /reports/visitors:
    get:
      operationId: getVisitorReport
      summary: Visits by the time of check-in, or else the expected time, newest first.
      x-access: [admin, operator, hr]
      parameters:
        - $ref: '#/components/parameters/ReportFirstDate'
        - $ref: '#/components/parameters/ReportLastDate'
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/ReportFormatChoice'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of the report, or all of it as CSV.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitorReport' }
            text/csv:
              schema: { type: string }
  /web-tickets:
    post:
      operationId: createWebTicket
      summary: A ticket that signs a web view in to the web reports.
      description: |
        Open `/web/enter?ticket=…&kind=…&from=…&to=…&siteId=…` within a minute. The ticket works once,
        and the web session that it starts ends with the caller's session.
      x-access: [admin, operator, hr]
      x-skip-idempotency: true
      responses:
        '201':
          description: The ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WebTicket' }
components:
  parameters:
    ReportFirstDate:
      name: from
      in: query
      required: true
      description: The first date to include, in each site's time zone.
      schema: { type: string, format: date }
    ReportLastDate:
      name: to
      in: query
      required: true
      description: The last date to include. A report covers at most 366 days.
      schema: { type: string, format: date }
    ReportFormatChoice:
      name: format
      in: query
      description: |
        `csv` streams every row from one snapshot, and is audited. A failure midway closes the
        connection before the last chunk. While too many exports run, the answer is 429.
      schema: { $ref: '#/components/schemas/ReportFormat' }
  schemas:
    ReportKind: { type: string, enum: [attendance, attendance-days, door-events, alarms, visitors] }
    ReportFormat: { type: string, enum: [json, csv] }
    ReportUnit: { type: string, enum: [count, minutes, seconds] }
    ReportTone: { type: string, enum: [accent, danger, success, info, violet, neutral] }
    ReportSummary:
      type: object
      description: Covers the whole report. Only the first page has it.
      required: [figures, chart, sites]
      properties:
        figures: { type: array, items: { $ref: '#/components/schemas/ReportFigure' } }
        chart: { $ref: '#/components/schemas/ReportChart' }
        sites:
          type: array
          description: Empty unless the report covers several sites of an enterprise organisation.
          items: { $ref: '#/components/schemas/ReportSiteFigures' }
        openItems: { $ref: '#/components/schemas/ReportOpenItems' }
    ReportFigure:
      type: object
      required: [key, label, unit]
      properties:
        key: { type: string, description: Stable across releases. }
        label: { type: string }
        value: { type: number, description: Absent for an average of nothing. }
        unit: { $ref: '#/components/schemas/ReportUnit' }
        tone: { $ref: '#/components/schemas/ReportTone' }
    ReportChart:
      type: object
      required: [title, series, bars]
      properties:
        title: { type: string }
        series: { type: array, items: { $ref: '#/components/schemas/ReportSeries' } }
        bars:
          type: array
          description: One for each hour, day, week or month, by the length of the range.
          items: { $ref: '#/components/schemas/ReportBar' }
    ReportSeries:
      type: object
      required: [label, tone]
      properties:
        label: { type: string }
        tone: { $ref: '#/components/schemas/ReportTone' }
    ReportBar:
      type: object
      required: [label, values]
      properties:
        label: { type: string }
        values: { type: array, description: One for each series., items: { type: number } }
    ReportSiteFigures:
      type: object
      required: [siteId, siteName, figures, values]
      properties:
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        figures: { type: array, items: { $ref: '#/components/schemas/ReportFigure' } }
        values:
          type: array
          description: The site's total for each series of the chart.
          items: { type: number }
    ReportOpenItems:
      type: object
      description: What can still change the attendance figures of these dates.
      required: [incompleteDayCount, pendingLeaveCount, pendingOvertimeCount, pendingCorrectionCount]
      properties:
        incompleteDayCount: { type: integer }
        pendingLeaveCount: { type: integer }
        pendingOvertimeCount: { type: integer }
        pendingCorrectionCount: { type: integer }
    ReportLeave:
      type: object
      required: [leaveTypeName, days]
      properties:
        leaveTypeName: { type: string }
        days: { type: number }
    AttendanceReportRow:
      type: object
      required:
        - personId
        - personName
        - employeeCode
        - siteName
        - presentDays
        - absentDays
        - leaveDays
        - weekOffDays
        - holidayDays
        - incompleteDays
        - lateDays
        - workedMin
        - lateMin
        - earlyMin
        - overtimeMin
        - approvedOvertimeMin
        - leaveByType
      properties:
        personId: { type: string, format: uuid }
        personName: { type: string }
        employeeCode: { type: string }
        siteName: { type: string, description: Lists each selected site of a person who moved. }
        presentDays: { type: integer }
        absentDays: { type: number, description: A day absent with half a day of leave is 0.5. }
        leaveDays: { type: number }
        weekOffDays: { type: integer }
        holidayDays: { type: integer }
        incompleteDays: { type: integer }
        lateDays: { type: integer }
        workedMin: { type: integer }
        lateMin: { type: integer }
        earlyMin: { type: integer }
        overtimeMin: { type: integer }
        approvedOvertimeMin: { type: integer }
        leaveByType:
          type: array
          items: { $ref: '#/components/schemas/ReportLeave' }
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
    AttendanceDayReportRow:
      type: object
      required:
        - personId
        - personName
        - employeeCode
        - siteName
        - date
        - absentDays
        - leaveDays
        - workedMin
        - lateMin
        - earlyMin
        - overtimeMin
        - approvedOvertimeMin
      properties:
        personId: { type: string, format: uuid }
        personName: { type: string }
        employeeCode: { type: string }
        siteName: { type: string }
        date: { type: string, format: date, x-oapi-codegen-extra-tags: { gorm: '-' } }
        status: { $ref: '#/components/schemas/AttendanceStatus' }
        shiftName: { type: string }
        firstIn: { type: string, format: date-time }
        lastOut: { type: string, format: date-time }
        absentDays: { type: number }
        leaveDays: { type: number }
        leaveTypeName: { type: string, description: Lists both types of two half days. }
        workedMin: { type: integer }
        lateMin: { type: integer }
        earlyMin: { type: integer }
        overtimeMin: { type: integer }
        approvedOvertimeMin: { type: integer }
        overtimeState: { $ref: '#/components/schemas/OvertimeState' }
    AlarmReportRow:
      type: object
      required: [id, siteId, siteName, type, state, raisedAt]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        doorName: { type: string }
        visitorName: { type: string }
        type: { $ref: '#/components/schemas/AlarmType' }
        state: { $ref: '#/components/schemas/AlarmState' }
        raisedAt: { type: string, format: date-time }
        ackAt: { type: string, format: date-time }
        ackByName: { type: string }
        ackNote: { type: string }
        timeToAckSec: { type: integer }
        resolvedAt: { type: string, format: date-time }
        resolvedByName: { type: string }
        note: { type: string }
        timeToResolveSec: { type: integer, description: Counted from `raisedAt`. }
    VisitorReportRow:
      type: object
      required: [id, siteId, siteName, fullName, hostName, purpose, state, expectedAt]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        fullName: { type: string }
        company: { type: string }
        phone: { type: string }
        email: { type: string }
        hostName: { type: string }
        purpose: { type: string }
        state: { $ref: '#/components/schemas/VisitorState' }
        expectedAt: { type: string, format: date-time }
        checkInAt: { type: string, format: date-time }
        checkOutAt: { type: string, format: date-time }
        durationMin: { type: integer }
    AttendanceReport:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AttendanceReportRow' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        summary: { $ref: '#/components/schemas/ReportSummary' }
    AttendanceDayReport:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AttendanceDayReportRow' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        summary: { $ref: '#/components/schemas/ReportSummary' }
    DoorEventReport:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DoorEvent' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        summary: { $ref: '#/components/schemas/ReportSummary' }
    AlarmReport:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AlarmReportRow' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        summary: { $ref: '#/components/schemas/ReportSummary' }
    VisitorReport:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VisitorReportRow' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        summary: { $ref: '#/components/schemas/ReportSummary' }
    WebTicket:
      type: object
      required: [ticket]
      properties:
        ticket: { type: string }
