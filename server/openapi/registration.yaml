paths:
  /card-assignments/preview:
    post:
      operationId: previewCardRange
      summary: Pairs people with consecutive card numbers. Nothing is stored.
      x-access: [admin]
      x-skip-idempotency: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardRangeInput' }
      responses:
        '200':
          description: One entry for each person, in the order of `personIds`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardRangePreview' }
  /card-assignments:
    post:
      operationId: assignCards
      summary: Gives each person a card. If one number is in use, nobody gets a card.
      x-access: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardAssignmentsInput' }
      responses:
        '201':
          description: The cards are active.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardAssignmentsResult' }
  /doors/{id}/presented-cards:
    get:
      operationId: listPresentedCards
      summary: The cards that a door's reader read in the last 30 seconds, oldest first.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
        - name: since
          in: query
          description: The `checkedAt` of an earlier response. Leaves out the cards read until then.
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: Each read, whether or not the card belongs to someone.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PresentedCardList' }
components:
  schemas:
    CardRangeInput:
      type: object
      required: [personIds, firstNumber]
      properties:
        personIds:
          type: array
          minItems: 1
          maxItems: 5000
          uniqueItems: true
          items: { type: string, format: uuid }
        firstNumber:
          type: string
          minLength: 1
          maxLength: 40
          description: Decimal digits. Every number is padded with zeros to this length.
        skipsUsedNumbers:
          type: boolean
          default: false
          description: Passes over up to 1,000 numbers that already belong to someone.
    CardRangePreview:
      type: object
      required: [items, skippedNumbers]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CardRangeEntry' } }
        skippedNumbers: { type: array, items: { type: string } }
    CardRangeEntry:
      type: object
      required: [personId, fullName, employeeCode, cardNumber]
      properties:
        personId: { type: string, format: uuid }
        fullName: { type: string }
        employeeCode: { type: string }
        cardNumber: { type: string }
        conflict: { type: string, description: A message that names the number's holder. }
    CardAssignment:
      type: object
      required: [personId, cardNumber]
      properties:
        personId: { type: string, format: uuid }
        cardNumber: { type: string, minLength: 1, maxLength: 128 }
    CardAssignmentsInput:
      type: object
      required: [assignments]
      properties:
        assignments:
          type: array
          minItems: 1
          maxItems: 5000
          items: { $ref: '#/components/schemas/CardAssignment' }
    CardAssignmentsResult:
      type: object
      required: [assignedCount]
      properties:
        assignedCount: { type: integer }
    PresentedCard:
      type: object
      required: [eventId, cardNumber]
      properties:
        eventId: { type: string, format: uuid }
        cardNumber: { type: string }
    PresentedCardList:
      type: object
      required: [items, checkedAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PresentedCard' } }
        checkedAt: { type: string, format: date-time }
