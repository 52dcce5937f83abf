paths:
  /doors/{id}/unlock:
    post:
      operationId: unlockDoor
      summary: Asks the site's gateway to release a door once, within 10 seconds.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '201':
          description: The pending command. Read it again for its outcome.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnlockCommand' }
  /unlock-commands/{id}:
    get:
      operationId: getUnlockCommand
      summary: A remote unlock and its outcome.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The command.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnlockCommand' }
  /lockdowns:
    get:
      operationId: listLockdowns
      summary: The lockdowns in force at the caller's sites.
      x-access: [admin, operator]
      responses:
        '200':
          description: All of them, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LockdownList' }
  /sites/{id}/lockdown:
    get:
      operationId: getSiteLockdown
      summary: A site's lockdown, and the doors that cannot enforce one.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The `lockdown` is absent when none is in force.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteLockdown' }
    post:
      operationId: startLockdown
      summary: Denies entry at a site. A lockdown that is in force stays as it is.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LockdownInput' }
      responses:
        '200':
          description: The lockdown in force.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteLockdown' }
    delete:
      operationId: liftLockdown
      summary: Lifts a site's lockdown, if it has one.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204':
          description: The site is not in lockdown.
  /sites/{id}/anti-passback-reset:
    post:
      operationId: resetAntiPassback
      summary: Allows either direction on the next swipe of one person, or of everyone.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AntiPassbackResetInput' }
      responses:
        '200':
          description: The people who were reset stay on the roster.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AntiPassbackResetResult' }
components:
  schemas:
    UnlockState:
      type: string
      description: |
        `expired` never reached a gateway, and never will. `unconfirmed` reached one that has not
        reported the outcome in time.
      enum: [pending, delivered, unlocked, failed, deniedInterlock, expired, unconfirmed]
    UnlockCommand:
      type: object
      required: [id, doorId, state, expiresAt]
      properties:
        id: { type: string, format: uuid }
        doorId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/UnlockState' }
        expiresAt: { type: string, format: date-time }
    LockdownInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 500 }
    Lockdown:
      type: object
      required: [siteId, siteName, reason, startedAt, startedByName]
      properties:
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        reason: { type: string }
        startedAt: { type: string, format: date-time }
        startedByName: { type: string }
    LockdownList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Lockdown' } }
    SiteLockdown:
      type: object
      required: [unenforcedDoors]
      properties:
        lockdown: { $ref: '#/components/schemas/Lockdown' }
        unenforcedDoors: { type: array, items: { $ref: '#/components/schemas/UnenforcedDoor' } }
    UnenforcedDoor:
      type: object
      required: [id, name, cause]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        cause: { $ref: '#/components/schemas/UnenforcedCause' }
    UnenforcedCause: { type: string, enum: [standalone, offline] }
    AntiPassbackResetInput:
      type: object
      properties:
        personId: { type: string, format: uuid, description: Defaults to everyone at the site. }
    AntiPassbackResetResult:
      type: object
      required: [peopleCount]
      properties:
        peopleCount: { type: integer }
