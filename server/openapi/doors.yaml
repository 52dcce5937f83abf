paths:
  /doors:
    get:
      operationId: listDoors
      summary: Doors by name. HR gets only their names.
      x-access: [admin, operator, hr]
      parameters:
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/SearchFilter'
        - { name: state, in: query, schema: { $ref: '#/components/schemas/DoorState' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of doors.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DoorList' }
    post:
      operationId: createDoor
      summary: Adds a door, which starts closed.
      x-access: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DoorInput' }
      responses:
        '201':
          description: The new door.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Door' }
  /doors/{id}:
    get:
      operationId: getDoor
      summary: One door, with its live state.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The door.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Door' }
    put:
      operationId: updateDoor
      summary: Edits a door. It needs `version`; an absent `isPerimeter`, `driver` or `directionMode` stays.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DoorInput' }
      responses:
        '200':
          description: The edited door.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Door' }
    delete:
      operationId: deleteDoor
      summary: Deletes a door. While access groups have it the answer is 409, naming them.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': { description: The door is deleted. Its history stays. }
  /door-state-counts:
    get:
      operationId: countDoorStates
      summary: How many doors are in each state.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/SiteFilter'
      responses:
        '200':
          description: One count for each state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DoorStateCounts' }
components:
  schemas:
    DoorInput:
      type: object
      required: [siteId, name, readerId, heldOpenSec, antiPassback]
      properties:
        id: { type: string, format: uuid, description: An edit ignores it. }
        version: { $ref: '#/components/schemas/Version' }
        siteId: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 120 }
        readerId: { type: string, minLength: 1, maxLength: 64, description: Unique in the site. }
        interlockGroup: { type: string, maxLength: 60, description: Letter case is ignored. }
        heldOpenSec: { type: integer, minimum: 5, maximum: 600 }
        antiPassback: { $ref: '#/components/schemas/AntiPassbackMode' }
        isPerimeter: { type: boolean, default: true }
        driver: { $ref: '#/components/schemas/Driver' }
        deviceAddress: { type: string, maxLength: 200 }
        directionMode: { $ref: '#/components/schemas/DirectionMode' }
    Door:
      type: object
      required:
        - id
        - siteId
        - siteName
        - name
        - readerId
        - heldOpenSec
        - antiPassback
        - isPerimeter
        - driver
        - directionMode
        - state
        - version
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        name: { type: string }
        readerId: { type: string }
        interlockGroup: { type: string }
        heldOpenSec: { type: integer }
        antiPassback: { $ref: '#/components/schemas/AntiPassbackMode' }
        isPerimeter: { type: boolean }
        driver: { $ref: '#/components/schemas/Driver' }
        deviceAddress: { type: string, description: For admins only. }
        directionMode: { $ref: '#/components/schemas/DirectionMode' }
        state: { $ref: '#/components/schemas/DoorState' }
        version: { $ref: '#/components/schemas/Version' }
    DoorName:
      type: object
      required: [id, siteId, siteName, name]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        name: { type: string }
    DoorListItem:
      anyOf:
        - $ref: '#/components/schemas/Door'
        - $ref: '#/components/schemas/DoorName'
    DoorList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DoorListItem' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    DoorStateCounts:
      type: object
      required: [closed, open, held, forced, offline]
      properties:
        closed: { type: integer }
        open: { type: integer }
        held: { type: integer }
        forced: { type: integer }
        offline: { type: integer }
