paths:
  /gateway/events:
    post:
      operationId: ingestEvents
      summary: Decides and stores reader events, in the order given. A live swipe is a batch of one.
      x-access: [gateway]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GatewayEventBatch' }
      responses:
        '200':
          description: One result per event, in the same order. Every event without `error` is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GatewayEventResults' }
  /gateway/heartbeats:
    post:
      operationId: recordHeartbeat
      summary: Reports reader health, and returns the server's time and each reader's last sequence.
      x-access: [gateway]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HeartbeatInput' }
      responses:
        '200':
          description: The heartbeat was stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HeartbeatResult' }
components:
  schemas:
    DoorEventType: { type: string, enum: [swipe, doorOpened, doorClosed, exitRequest, fire, tamper] }
    DenialReason:
      type: string
      description: Only a gateway reports `deniedByDevice`, `notUnlocked` and `pinOffline`.
      enum:
        - unknownCredential
        - credentialSuspended
        - credentialRevoked
        - personInactive
        - noAccessGroup
        - doorNotInGroup
        - outsideHours
        - lockdown
        - alreadyInside
        - alreadyOutside
        - partnerDoorOpen
        - deniedByDevice
        - notUnlocked
        - pinOffline
    AccessWarning: { type: string, enum: [antiPassback] }
    AccessDecider: { type: string, enum: [server, gateway, device] }
    ClockFlag:
      type: string
      description: The event's time is over 5 minutes ahead (`future`) or before 2010 (`reset`).
      enum: [future, reset]
    DeviceFault:
      type: string
      enum: [unreachable, unauthorised, misconfigured, wrongAddress, unsupportedMode, listenerDisabled]
    GatewayEventBatch:
      type: object
      required: [events]
      properties:
        events:
          type: array
          maxItems: 1000
          description: Each event is validated separately, so an invalid one never blocks the others.
          items:
            allOf: [{ $ref: '#/components/schemas/GatewayEvent' }]
            x-go-type: jsontext.Value
            x-go-type-import: { path: github.com/go-json-experiment/json/jsontext }
          x-oapi-codegen-extra-tags: { validate: max=1000 }
    GatewayEvent:
      type: object
      description: Identified by its door, `sequenceEpoch` and `deviceSeq`.
      required: [readerId, deviceSeq, at, type]
      properties:
        readerId: { type: string, minLength: 1, maxLength: 200 }
        deviceSeq: { type: integer, format: int64, minimum: 0, maximum: 9007199254740992 }
        sequenceEpoch:
          type: integer
          format: int64
          minimum: 0
          maximum: 9007199254740992
          default: 0
          description: Takes a higher value when the device's counter restarts.
        at:
          type: string
          format: date-time
          description: An implausible time is flagged, never refused.
          x-oapi-codegen-extra-tags: { validate: '-' }
        type: { $ref: '#/components/schemas/DoorEventType' }
        direction: { $ref: '#/components/schemas/Direction' }
        credentialKind: { $ref: '#/components/schemas/CredentialKind' }
        credentialValue:
          type: string
          maxLength: 200
          description: Required for a swipe, except for a PIN that arrives with its `result`.
        result: { $ref: '#/components/schemas/AccessResult' }
        decidedBy: { $ref: '#/components/schemas/AccessDecider' }
        denialReason: { $ref: '#/components/schemas/DenialReason' }
        warning: { $ref: '#/components/schemas/AccessWarning' }
    GatewayEventResults:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/GatewayEventResult' } }
    GatewayEventResult:
      type: object
      required: [deviceSeq, isDuplicate, shouldUnlock]
      properties:
        deviceSeq: { type: integer, format: int64, description: 0 when the event has no valid one. }
        isDuplicate: { type: boolean }
        shouldUnlock: { type: boolean }
        result: { $ref: '#/components/schemas/AccessResult' }
        denialReason: { $ref: '#/components/schemas/DenialReason' }
        warning: { $ref: '#/components/schemas/AccessWarning' }
        clockFlag: { $ref: '#/components/schemas/ClockFlag' }
        error: { $ref: '#/components/schemas/ErrorBody' }
    HeartbeatInput:
      type: object
      properties:
        readers:
          type: array
          maxItems: 2000
          items: { $ref: '#/components/schemas/ReaderHeartbeat' }
          x-go-type-skip-optional-pointer: true
    ReaderHeartbeat:
      type: object
      required: [readerId]
      properties:
        readerId: { type: string, minLength: 1, maxLength: 200 }
        isOnline: { type: boolean, default: true }
        clockDriftSec:
          type: integer
          format: int64
          minimum: -9007199254740992
          maximum: 9007199254740992
          description: The device's time minus the server's.
        backlogCount: { type: integer, minimum: 0, maximum: 2000000000 }
        rejectedCount: { type: integer, minimum: 0, maximum: 2000000000 }
        fault: { $ref: '#/components/schemas/DeviceFault' }
    HeartbeatResult:
      type: object
      required: [serverTime, readers]
      properties:
        serverTime: { type: string, format: date-time }
        readers:
          type: array
          description: Every reader of the gateway's site.
          items: { $ref: '#/components/schemas/ReaderSequence' }
    ReaderSequence:
      type: object
      description: The highest stored `deviceSeq` of the highest epoch. Both are absent before the first event.
      required: [readerId]
      properties:
        readerId: { type: string }
        sequenceEpoch: { type: integer, format: int64 }
        lastDeviceSeq: { type: integer, format: int64 }
