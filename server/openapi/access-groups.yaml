paths:
  /access-groups:
    get:
      operationId: listAccessGroups
      summary: Access groups by name, with the doors and members at the caller's sites.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of access groups.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccessGroupList' }
    post:
      operationId: createAccessGroup
      summary: Adds an access group.
      x-access: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccessGroupInput' }
      responses:
        '201':
          description: The new access group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccessGroup' }
  /access-groups/{id}:
    get:
      operationId: getAccessGroup
      summary: One access group.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The access group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccessGroup' }
    put:
      operationId: updateAccessGroup
      summary: Edits an access group. It needs `version`.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccessGroupInput' }
      responses:
        '200':
          description: The edited access group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccessGroup' }
    delete:
      operationId: deleteAccessGroup
      summary: Deletes an access group. While it has members the answer is 409, naming them.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': { description: The access group is deleted. }
components:
  schemas:
    AccessWindow:
      type: object
      description: |
        `from` is inclusive and `to` exclusive; `to` can be `24:00`. A window whose `to` is before
        its `from` ends on the next day.
      required: [day, from, to]
      properties:
        day: { type: integer, minimum: 0, maximum: 6, description: 0 is Sunday. }
        from: { type: string, format: time-of-day }
        to: { type: string, format: time-of-day }
    AccessGroupInput:
      type: object
      required: [name, doorIds, windows]
      properties:
        id: { type: string, format: uuid, description: An edit ignores it. }
        version: { $ref: '#/components/schemas/Version' }
        name: { type: string, minLength: 1, maxLength: 120 }
        doorIds:
          type: array
          maxItems: 5000
          uniqueItems: true
          items: { type: string, format: uuid }
        windows:
          type: array
          maxItems: 70
          items: { $ref: '#/components/schemas/AccessWindow' }
    AccessGroup:
      type: object
      required: [id, name, doorIds, windows, memberCount, version]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        doorIds: { type: array, items: { type: string, format: uuid } }
        windows: { type: array, items: { $ref: '#/components/schemas/AccessWindow' } }
        memberCount: { type: integer, description: Active people. }
        version: { $ref: '#/components/schemas/Version' }
    AccessGroupList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AccessGroup' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
