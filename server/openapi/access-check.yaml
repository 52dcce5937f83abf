paths:
  /access-check:
    get:
      operationId: checkAccess
      summary: What a swipe by a person at a door would get, rule by rule. Stores nothing.
      description: |
        The person's most usable credential is checked. `date` and `time` affect the access hours and
        the timed anti-passback reset; everything else is taken as it is now.
      x-access: [admin, operator]
      parameters:
        - { name: personId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: doorId, in: query, required: true, schema: { type: string, format: uuid } }
        - name: direction
          in: query
          description: Defaults to `in`.
          schema: { $ref: '#/components/schemas/Direction' }
        - name: date
          in: query
          description: At the door's site. Defaults to its current date.
          schema: { type: string, format: date }
        - name: time
          in: query
          description: At the door's site. Defaults to its current time.
          schema: { type: string, format: time-of-day }
      responses:
        '200':
          description: The decision and its rules.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccessCheck' }
components:
  schemas:
    AccessCheck:
      type: object
      required:
        - result
        - rules
        - at
        - direction
        - personName
        - doorName
        - siteName
        - windows
        - isLockedDown
        - antiPassback
        - interlockPartners
        - isDecidedByDevice
      properties:
        result: { $ref: '#/components/schemas/AccessResult' }
        rules:
          type: array
          description: In the order in which they deny.
          items: { $ref: '#/components/schemas/AccessCheckRule' }
        at: { type: string, format: date-time }
        direction: { $ref: '#/components/schemas/Direction' }
        personName: { type: string }
        doorName: { type: string }
        siteName: { type: string }
        credentialKind: { $ref: '#/components/schemas/CredentialKind' }
        accessGroupName: { type: string }
        windows: { type: array, items: { $ref: '#/components/schemas/AccessWindow' } }
        isLockedDown: { type: boolean }
        antiPassback: { $ref: '#/components/schemas/AntiPassbackMode' }
        interlockPartners: { type: array, items: { $ref: '#/components/schemas/AccessCheckPartner' } }
        isDecidedByDevice:
          type: boolean
          description: The door's terminal applies its own list of users, and not these rules.
    AccessCheckRule:
      type: object
      required: [rule, isPassed, hasWarning]
      properties:
        rule: { $ref: '#/components/schemas/AccessRuleName' }
        isPassed: { type: boolean }
        hasWarning: { type: boolean }
        denialReason: { $ref: '#/components/schemas/DenialReason' }
    AccessRuleName:
      type: string
      enum: [credential, person, accessGroup, door, hours, lockdown, antiPassback, interlock]
    AccessCheckPartner:
      type: object
      required: [doorName, isBlocking]
      properties:
        doorName: { type: string }
        isBlocking: { type: boolean }
