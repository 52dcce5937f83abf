paths:
  /block-entries:
    get:
      operationId: listBlockEntries
      summary: The organisation's blocklist by name, searched by name and phone number.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/SearchFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockEntryList' }
    post:
      operationId: createBlockEntry
      summary: Blocks a person at every site.
      x-access: [admin, operator]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BlockEntryInput' }
      responses:
        '201':
          description: The new entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockEntry' }
  /block-entries/{id}:
    delete:
      operationId: deleteBlockEntry
      summary: Removes an entry. Visits that it denied stay denied.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204':
          description: The entry is removed.
components:
  schemas:
    BlockEntryInput:
      type: object
      required: [fullName, reason]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string, minLength: 1, maxLength: 120 }
        phone: { type: string, maxLength: 40 }
        reason: { type: string, minLength: 1, maxLength: 500 }
        phoneSiteId:
          type: string
          format: uuid
          description: |
            The site in whose country a phone number without a leading + is read. It is needed only
            when the caller's sites are in several countries.
    BlockEntry:
      type: object
      required: [id, fullName, reason, addedBy, addedByName, createdAt]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        phone: { type: string, description: E.164. }
        formattedPhone: { type: string }
        reason: { type: string }
        addedBy: { type: string, format: uuid }
        addedByName: { type: string }
        createdAt: { type: string, format: date-time }
    BlockEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockEntry' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    BlockMatchKind:
      type: string
      description: '`full` means equal names, with phone numbers that are equal or both missing.'
      enum: [full, name, phone]
    BlockMatch:
      type: object
      required: [kind, entry]
      properties:
        kind: { $ref: '#/components/schemas/BlockMatchKind' }
        entry: { $ref: '#/components/schemas/BlockEntry' }
