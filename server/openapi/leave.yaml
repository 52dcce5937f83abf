paths:
  /leave-types:
    get:
      operationId: listLeaveTypes
      summary: The organisation's leave types by name. There are at most 50, so one page has them all.
      x-access: [admin, hr, host]
      responses:
        '200':
          description: The leave types.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveTypeList' }
    post:
      operationId: createLeaveType
      x-access: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LeaveTypeInput' }
      responses:
        '201':
          description: The new leave type.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveType' }
  /leave-types/{id}:
    put:
      operationId: updateLeaveType
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LeaveTypeInput' }
      responses:
        '200':
          description: The changed leave type.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveType' }
    delete:
      operationId: deleteLeaveType
      summary: Refused with 409 while a request of this type is pending, or approved and not over.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204':
          description: Deleted. Past leave keeps the name.
  /leave-balances:
    get:
      operationId: listLeaveBalances
      summary: One person's balance of each leave type in one calendar year.
      x-access: [admin, hr, host]
      parameters:
        - $ref: '#/components/parameters/OwnPersonDefault'
        - name: year
          in: query
          description: Defaults to the current year at the person's site.
          schema: { type: integer, minimum: 1900, maximum: 2200 }
      responses:
        '200':
          description: The balances, by the leave type's name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveBalanceList' }
  /leave-preview:
    get:
      operationId: previewLeave
      summary: Counts a request's days and says whether it would be refused. Stores nothing.
      x-access: [admin, hr, host]
      parameters:
        - $ref: '#/components/parameters/OwnPersonDefault'
        - { name: leaveTypeId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
        - { name: halfDay, in: query, schema: { $ref: '#/components/schemas/HalfDay' } }
      responses:
        '200':
          description: The preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeavePreview' }
  /leave-requests:
    get:
      operationId: listLeaveRequests
      summary: Requests, newest first unless `view` says otherwise. A host gets only their own.
      x-access: [admin, hr, host]
      parameters:
        - { name: personId, in: query, schema: { type: string, format: uuid } }
        - { name: view, in: query, schema: { $ref: '#/components/schemas/ApprovalView' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of requests.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveRequestList' }
    post:
      operationId: createLeaveRequest
      summary: Asks for leave. Leave that an admin or HR records for someone else is approved at once.
      description: Refused with 422 `quotaExceeded`, `leaveOverlap` or `noWorkingDays`.
      x-access: [admin, hr, host]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LeaveRequestInput' }
      responses:
        '201':
          description: The new request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveRequest' }
  /leave-requests/{id}/context:
    get:
      operationId: getLeaveContext
      summary: What an approver weighs, the person's balance and who else at their site is away.
      x-access: [admin, hr]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The context.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveContext' }
  /leave-requests/{id}/cancel:
    post:
      operationId: cancelLeaveRequest
      summary: Returns the days to the quota.
      description: |
        People cancel their own request while it is pending, or approved and not yet started. An
        admin or HR cancels someone else's approved leave at any time, with a note.
      x-access: [admin, hr, host]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancellationInput' }
      responses:
        '200':
          description: The cancelled request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveRequest' }
components:
  schemas:
    HalfDay: { type: string, enum: [firstHalf, secondHalf] }
    LeaveType:
      type: object
      required: [id, name, yearlyQuota, version]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        yearlyQuota: { type: number }
        version: { $ref: '#/components/schemas/Version' }
    LeaveTypeInput:
      type: object
      required: [name, yearlyQuota]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 60 }
        yearlyQuota:
          type: number
          minimum: 0
          maximum: 366
          description: Whole or half days for each person and calendar year.
        version: { $ref: '#/components/schemas/Version' }
    LeaveTypeList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaveType' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    LeaveBalance:
      type: object
      required:
        [leaveTypeId, leaveTypeName, year, yearlyQuota, approvedDays, pendingDays, remainingDays]
      properties:
        leaveTypeId: { type: string, format: uuid }
        leaveTypeName: { type: string }
        year: { type: integer }
        yearlyQuota: { type: number }
        approvedDays: { type: number }
        pendingDays: { type: number }
        remainingDays:
          type: number
          description: Negative when a lower quota or a removed day off leaves the person over.
    LeaveBalanceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaveBalance' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    LeaveYear:
      type: object
      description: The part of a request that falls in one calendar year.
      required: [days, balance]
      properties:
        days: { type: number }
        balance: { $ref: '#/components/schemas/LeaveBalance' }
    LeavePreview:
      type: object
      required: [days, years]
      properties:
        days: { type: number }
        years:
          type: array
          description: The balances are those before the request.
          items: { $ref: '#/components/schemas/LeaveYear' }
        refusal: { type: string, description: Why the request would be refused. }
    LeaveRequestInput:
      type: object
      required: [leaveTypeId, from, to, reason]
      properties:
        id: { type: string, format: uuid }
        personId: { type: string, format: uuid, description: Defaults to the caller's own person. }
        leaveTypeId: { type: string, format: uuid }
        from: { type: string, format: date }
        to: { type: string, format: date }
        halfDay: { $ref: '#/components/schemas/HalfDay' }
        reason: { type: string, maxLength: 500 }
    LeaveRequest:
      type: object
      required:
        - id
        - personId
        - personName
        - siteName
        - leaveTypeId
        - leaveTypeName
        - from
        - to
        - days
        - reason
        - state
        - createdAt
        - canCancel
      properties:
        id: { type: string, format: uuid }
        personId: { type: string, format: uuid }
        personName: { type: string }
        siteName: { type: string }
        leaveTypeId: { type: string, format: uuid }
        leaveTypeName: { type: string }
        from: { type: string, format: date }
        to: { type: string, format: date }
        halfDay: { $ref: '#/components/schemas/HalfDay' }
        days: { type: number, description: Counted from the current shifts and holidays. }
        reason: { type: string }
        state: { $ref: '#/components/schemas/ApprovalState' }
        createdAt: { type: string, format: date-time }
        decision: { $ref: '#/components/schemas/ApprovalDecision' }
        canCancel: { type: boolean, description: Whether the caller may cancel it. }
    LeaveRequestList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaveRequest' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    LeaveContext:
      type: object
      required: [years, othersAway, othersAwayCount]
      properties:
        years:
          type: array
          description: The balances include the request while it is pending or approved.
          items: { $ref: '#/components/schemas/LeaveYear' }
        othersAway:
          type: array
          description: The first 5 people.
          items: { $ref: '#/components/schemas/ColleagueLeave' }
        othersAwayCount: { type: integer }
    ColleagueLeave:
      type: object
      required: [personId, personName, from, to, isPending]
      properties:
        personId: { type: string, format: uuid }
        personName: { type: string }
        from: { type: string, format: date }
        to: { type: string, format: date }
        isPending: { type: boolean }
