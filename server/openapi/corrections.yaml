paths:
  /punch-corrections:
    get:
      operationId: listPunchCorrections
      summary: Corrections, newest first unless `view` says otherwise. A host gets only their own.
      x-access: [admin, hr, host]
      parameters:
        - { name: personId, in: query, schema: { type: string, format: uuid } }
        - { name: view, in: query, schema: { $ref: '#/components/schemas/ApprovalView' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of corrections.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PunchCorrectionList' }
    post:
      operationId: createPunchCorrection
      summary: Adds a punch, removes one, or does both. Door events stay as they are.
      description: One that an admin or HR enters for someone else is approved at once.
      x-access: [admin, hr, host]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PunchCorrectionInput' }
      responses:
        '201':
          description: The new correction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PunchCorrection' }
  /punch-correction-preview:
    get:
      operationId: previewPunchCorrection
      summary: The day's figures with and without a correction. Stores nothing.
      x-access: [admin, hr, host]
      parameters:
        - $ref: '#/components/parameters/OwnPersonDefault'
        - { name: date, in: query, required: true, schema: { type: string, format: date } }
        - { name: time, in: query, schema: { type: string, format: time-of-day } }
        - { name: direction, in: query, schema: { $ref: '#/components/schemas/Direction' } }
        - { name: replacedPunchId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The effect.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CorrectionEffect' }
  /punch-corrections/{id}/effect:
    get:
      operationId: getCorrectionEffect
      summary: What approving a pending correction would do to its day.
      x-access: [admin, hr]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The effect.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CorrectionEffect' }
  /punch-corrections/{id}/cancel:
    post:
      operationId: cancelPunchCorrection
      description: |
        People cancel their own correction while it is pending. An admin or HR cancels someone
        else's approved correction, with a note, which restores the day.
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
          description: The cancelled correction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PunchCorrection' }
components:
  schemas:
    PunchCorrectionInput:
      type: object
      required: [date, reason]
      properties:
        id: { type: string, format: uuid }
        personId: { type: string, format: uuid, description: Defaults to the caller's own person. }
        date: { type: string, format: date, description: The attendance day. }
        time:
          type: string
          format: time-of-day
          description: |
            The new punch in site time, with `direction`. It is placed on the calendar date that
            makes it part of the attendance day, so a night shift's out falls on the next morning.
        direction: { $ref: '#/components/schemas/Direction' }
        replacedPunchId: { type: string, format: uuid, description: The punch that stops counting. }
        reason: { type: string, minLength: 1, maxLength: 500 }
    CorrectedPunch:
      type: object
      required: [at, direction]
      properties:
        at: { type: string, format: date-time }
        direction: { $ref: '#/components/schemas/Direction' }
    PunchCorrection:
      type: object
      required: [id, personId, personName, siteName, date, reason, state, createdAt, canCancel]
      properties:
        id: { type: string, format: uuid }
        personId: { type: string, format: uuid }
        personName: { type: string }
        siteName: { type: string }
        date: { type: string, format: date }
        addedPunch: { $ref: '#/components/schemas/CorrectedPunch' }
        replacedPunch: { $ref: '#/components/schemas/CorrectedPunch' }
        reason: { type: string }
        state: { $ref: '#/components/schemas/ApprovalState' }
        createdAt: { type: string, format: date-time }
        decision: { $ref: '#/components/schemas/ApprovalDecision' }
        canCancel: { type: boolean, description: Whether the caller may cancel it. }
    PunchCorrectionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PunchCorrection' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    CorrectionFigures:
      type: object
      required: [workedMin, lateMin, earlyMin, overtimeMin]
      properties:
        firstIn: { type: string, format: date-time }
        lastOut: { type: string, format: date-time }
        workedMin: { type: integer }
        lateMin: { type: integer }
        earlyMin: { type: integer }
        overtimeMin: { type: integer }
    CorrectionEffect:
      type: object
      description: It has either `after` or `refusal`.
      required: [before]
      properties:
        before: { $ref: '#/components/schemas/CorrectionFigures' }
        after: { $ref: '#/components/schemas/CorrectionFigures' }
        refusal: { type: string, description: Why the correction would be refused. }
