paths:
  /approval-counts:
    get:
      operationId: getApprovalCounts
      summary: How many items at all the caller's sites wait for the caller's decision.
      x-access: [admin, hr]
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApprovalCounts' }
  /approval-decisions:
    post:
      operationId: decideApprovals
      summary: Approves or rejects items of one kind, either all of them or none.
      description: |
        The caller's own item is 403. An item that was cancelled, decided the other way or changed
        is 409. An item that already has this decision keeps it.
      x-access: [admin, hr]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApprovalDecisionInput' }
      responses:
        '204':
          description: Every item has the decision.
  /overtime-approvals:
    get:
      operationId: listOvertimeApprovals
      x-access: [admin, hr]
      parameters:
        - name: view
          in: query
          description: Defaults to `pending`.
          schema: { $ref: '#/components/schemas/ApprovalView' }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of days with overtime, or of past decisions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OvertimeApprovalList' }
  /overtime-approvals/{id}/cancel:
    post:
      operationId: cancelOvertimeDecision
      summary: Cancels a decision, with a note, so that the overtime is pending again.
      x-access: [admin, hr]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancellationInput' }
      responses:
        '204':
          description: The decision no longer applies.
components:
  parameters:
    OwnPersonDefault:
      name: personId
      in: query
      description: Defaults to the caller's own person, the only one that a host may name.
      schema: { type: string, format: uuid }
  schemas:
    ApprovalKind: { type: string, enum: [leave, overtime, correction] }
    ApprovalState: { type: string, enum: [pending, approved, rejected, cancelled] }
    ApprovalOutcome: { type: string, enum: [approved, rejected] }
    ApprovalView:
      type: string
      description: |
        `pending` is what waits for the caller's decision, oldest first, and so leaves out their
        own. `decided` is past decisions and cancellations, latest first.
      enum: [pending, decided]
    ApprovalCounts:
      type: object
      description: Each count stops at 1,000.
      required: [leave, overtime, correction]
      properties:
        leave: { type: integer }
        overtime: { type: integer }
        correction: { type: integer }
    ApprovalDecision:
      type: object
      description: The latest approval, rejection or cancellation.
      required: [userName, at]
      properties:
        userName: { type: string }
        at: { type: string, format: date-time }
        note: { type: string }
    ApprovalDecisionInput:
      type: object
      required: [kind, ids, outcome]
      properties:
        kind: { $ref: '#/components/schemas/ApprovalKind' }
        ids:
          type: array
          minItems: 1
          maxItems: 200
          uniqueItems: true
          items: { type: string, maxLength: 60 }
        outcome: { $ref: '#/components/schemas/ApprovalOutcome' }
        note: { type: string, maxLength: 500 }
    CancellationInput:
      type: object
      properties:
        note: { type: string, maxLength: 500, description: Required for someone else's item. }
    OvertimeApproval:
      type: object
      required: [id, personId, personName, siteName, date, workedMin, overtimeMin, state, canCancel]
      properties:
        id:
          type: string
          description: |
            While pending, it stands for the person, the day and the minutes, so a decision never
            applies to minutes that the approver did not see.
        personId: { type: string, format: uuid }
        personName: { type: string }
        siteName: { type: string }
        date: { type: string, format: date }
        workedMin: { type: integer }
        overtimeMin: { type: integer }
        state: { $ref: '#/components/schemas/ApprovalState' }
        decision: { $ref: '#/components/schemas/ApprovalDecision' }
        isSuperseded:
          type: boolean
          description: The decision was cancelled, or the day's minutes have changed since.
        canCancel: { type: boolean, description: Whether the caller may cancel the decision. }
    OvertimeApprovalList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OvertimeApproval' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
