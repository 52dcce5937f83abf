paths:
  /gateway/snapshot:
    get:
      operationId: getGatewaySnapshot
      summary: The devices that a gateway drives, and the rules that it applies without the server.
      description: It holds no PIN, and no people unless the site has a door that the gateway decides for.
      x-access: [gateway]
      parameters:
        - name: cursor
          in: query
          description: The previous snapshot's `cursor`, to receive only the people who changed since.
          schema: { type: string, maxLength: 8000 }
      responses:
        '200':
          description: The snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Snapshot' }
  /gateway/unlock-commands/claim:
    post:
      operationId: claimUnlockCommands
      summary: Takes the site's pending remote unlocks. Each is delivered once.
      x-access: [gateway]
      x-skip-idempotency: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UnlockClaimInput' }
      responses:
        '200':
          description: The commands to carry out now.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClaimedUnlockList' }
  /gateway/unlock-commands/{id}/outcome:
    put:
      operationId: reportUnlockOutcome
      summary: Says whether a claimed command released the lock.
      x-access: [gateway]
      x-skip-idempotency: true
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UnlockOutcomeInput' }
      responses:
        '204':
          description: The outcome is stored.
  /device-health:
    get:
      operationId: listDeviceHealth
      summary: The health of each door's reader, by door name.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/SiteFilter'
        - { name: doorId, in: query, schema: { type: string, format: uuid } }
        - { name: condition, in: query, schema: { $ref: '#/components/schemas/DeviceCondition' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of readers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceHealthList' }
  /doors/{id}/device-login:
    put:
      operationId: setDeviceLogin
      summary: Sets the account with which the gateway signs in to a Hikvision terminal.
      description: The password is stored encrypted, and only the site's gateways can read it.
      x-access: [admin]
      x-skip-idempotency: true
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceLogin' }
      responses:
        '204':
          description: The account is stored.
  /people/{id}/terminals:
    get:
      operationId: listPersonTerminals
      summary: The terminals that decide by themselves and on which the person may be enrolled.
      description: Those at the person's site, in their access group, or that let them in within 90 days.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: Every such terminal at the caller's sites.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonTerminalList' }
components:
  schemas:
    Snapshot:
      type: object
      required: [serverTime, site, isComplete, people]
      properties:
        serverTime: { type: string, format: date-time }
        site: { $ref: '#/components/schemas/SnapshotSite' }
        isComplete: { type: boolean, description: '`people` replaces every earlier person.' }
        people: { type: array, items: { $ref: '#/components/schemas/SnapshotPerson' } }
        cursor: { type: string }
    SnapshotSite:
      type: object
      required: [timezone, doors, accessGroups]
      properties:
        timezone: { type: string }
        lockdownAt: { type: string, format: date-time }
        antiPassbackResetHours: { type: integer }
        doors: { type: array, items: { $ref: '#/components/schemas/SnapshotDoor' } }
        accessGroups: { type: array, items: { $ref: '#/components/schemas/SnapshotAccessGroup' } }
    SnapshotDoor:
      type: object
      required:
        [id, name, readerId, driver, directionMode, antiPassback, isPerimeter, isOpen, historyStart]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        readerId: { type: string }
        driver: { $ref: '#/components/schemas/Driver' }
        deviceAddress: { type: string, x-go-type-skip-optional-pointer: true }
        deviceUsername: { type: string, x-go-type-skip-optional-pointer: true }
        devicePassword: { type: string, x-go-type-skip-optional-pointer: true }
        directionMode: { $ref: '#/components/schemas/DirectionMode' }
        antiPassback: { $ref: '#/components/schemas/AntiPassbackMode' }
        interlockGroup: { type: string }
        isPerimeter: { type: boolean }
        isOpen: { type: boolean }
        historyStart:
          type: string
          format: date-time
          description: Where a gateway that has never read this device starts in its log.
    SnapshotAccessGroup:
      type: object
      required: [id, doorIds, windows]
      properties:
        id: { type: string, format: uuid }
        doorIds: { type: array, items: { type: string, format: uuid } }
        windows: { type: array, items: { $ref: '#/components/schemas/AccessWindow' } }
    SnapshotPerson:
      type: object
      required: [id, active, credentials]
      properties:
        id: { type: string, format: uuid }
        active: { type: boolean }
        accessGroupId: { type: string, format: uuid }
        credentials: { type: array, items: { $ref: '#/components/schemas/SnapshotCredential' } }
        presence: { $ref: '#/components/schemas/SnapshotPresence' }
    SnapshotCredential:
      type: object
      required: [kind, matchKey, status]
      properties:
        kind: { $ref: '#/components/schemas/CredentialKind' }
        matchKey: { type: string, description: A card's is upper case and has no leading zeros. }
        status: { type: string }
    SnapshotPresence:
      type: object
      required: [inside, lastAt, isAntiPassbackReset]
      properties:
        inside: { type: boolean }
        lastAt: { type: string, format: date-time }
        isAntiPassbackReset: { type: boolean }
    UnlockClaimInput:
      type: object
      required: [driver]
      properties:
        driver: { $ref: '#/components/schemas/Driver' }
    ClaimedUnlockList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClaimedUnlock' } }
    ClaimedUnlock:
      type: object
      required: [id, readerId, expiresInMs]
      properties:
        id: { type: string, format: uuid }
        readerId: { type: string }
        expiresInMs:
          type: integer
          description: Counted from when the claim was sent. After that the door must stay locked.
    UnlockOutcomeInput:
      type: object
      required: [isUnlocked]
      properties:
        isUnlocked: { type: boolean }
    DeviceLogin:
      type: object
      required: [username, password]
      properties:
        username: { type: string, minLength: 1, maxLength: 64 }
        password: { type: string, minLength: 1, maxLength: 128 }
    DeviceCondition:
      type: string
      description: '`warning` is online with a wrong clock, a backlog, or flagged or refused events.'
      enum: [healthy, warning, offline]
    DeviceHealthList:
      type: object
      required: [items, nextCursor, healthyCount, warningCount, offlineCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DeviceHealth' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        healthyCount: { type: integer }
        warningCount: { type: integer }
        offlineCount: { type: integer }
    DeviceHealth:
      type: object
      required:
        [doorId, doorName, driver, condition, warnings, backlogCount, rejectedCount, flaggedCount]
      properties:
        doorId: { type: string, format: uuid }
        doorName: { type: string }
        driver: { $ref: '#/components/schemas/Driver' }
        deviceUsername: { type: string, description: For admins only. }
        condition: { $ref: '#/components/schemas/DeviceCondition' }
        warnings: { type: array, items: { $ref: '#/components/schemas/DeviceWarning' } }
        fault: { $ref: '#/components/schemas/DeviceFault' }
        lastHeartbeatAt: { type: string, format: date-time }
        lastEventAt: { type: string, format: date-time }
        clockDriftSec: { type: integer, description: Positive when the device is ahead. }
        backlogCount: { type: integer, description: Events that wait on the gateway. }
        rejectedCount: { type: integer, description: Records that were unreadable or refused. }
        flaggedCount:
          type: integer
          description: Events with an implausible time that arrived in the last 7 days.
    DeviceWarning:
      type: string
      enum: [clockDrift, backlog, rejectedRecords, flaggedEvents, noHeartbeat]
    PersonTerminalList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PersonTerminal' } }
    PersonTerminal:
      type: object
      required: [doorId, doorName, siteName]
      properties:
        doorId: { type: string, format: uuid }
        doorName: { type: string }
        siteName: { type: string }
