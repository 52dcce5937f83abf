paths:
  /visitors:
    get:
      operationId: listVisitors
      summary: Visits, searched by name and company. A host gets their own, at any site.
      x-access: [admin, operator, hr, host]
      parameters:
        - { name: view, in: query, schema: { $ref: '#/components/schemas/VisitorView' } }
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/SearchFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of visits.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitorList' }
    post:
      operationId: createVisitor
      summary: Registers a visit and e-mails its pass. The blocklist is not consulted.
      x-access: [admin, operator, host]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorInput' }
      responses:
        '201':
          description: The new visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
  /visitors/{id}:
    get:
      operationId: getVisitor
      summary: One visit.
      x-access: [admin, operator, hr, host]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
    put:
      operationId: updateVisitor
      summary: Edits a visit that is expected or a no-show. A changed pass is e-mailed again.
      x-access: [admin, operator, host]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorInput' }
      responses:
        '200':
          description: The edited visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
  /visitors/{id}/activity:
    get:
      operationId: getVisitActivity
      summary: A visit's timeline, and which messages about it went out.
      x-access: [admin, operator, hr, host]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The activity.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitActivity' }
  /visitors/{id}/cancel:
    post:
      operationId: cancelVisitor
      summary: Cancels a visit and its pass. Repeating it changes nothing.
      x-access: [admin, operator, host]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The cancelled visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
  /visitors/{id}/screen:
    post:
      operationId: screenVisitor
      summary: Checks an arriving visitor against the blocklist, without checking them in.
      description: |
        A match has the effects that it has at check-in: it raises a `blocklistHit` alarm, and a
        full match denies the visit.
      x-access: [admin, operator]
      x-skip-idempotency: true
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorScreeningInput' }
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitorScreening' }
  /visitors/{id}/check-in:
    post:
      operationId: checkInVisitor
      summary: Checks a visitor in and tells the host. Repeating it changes nothing.
      description: |
        A blocklist stop is 422, with the code `blocklistDenied`, or `blocklistReview` when an
        `overrideNote` can admit the visitor.
      x-access: [admin, operator]
      x-skip-idempotency: true
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorCheckInInput' }
      responses:
        '200':
          description: The visit, on site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
  /visitors/{id}/deny:
    post:
      operationId: denyVisitor
      summary: Turns an arriving visitor away. Repeating it changes nothing.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The denied visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
  /visitors/{id}/check-out:
    post:
      operationId: checkOutVisitor
      summary: Checks a visitor out. Repeating it changes nothing.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorCheckOutInput' }
      responses:
        '200':
          description: The finished visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
  /visitors/{id}/photo:
    get:
      operationId: getVisitorPhoto
      summary: The visitor's photo.
      x-access: [admin, operator, hr, host]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: A JPEG or PNG image.
          content:
            image/*:
              schema: { type: string, format: binary }
    put:
      operationId: setVisitorPhoto
      summary: Stores the visitor's photo, a JPEG or PNG of up to 2 MB and 4,096 pixels a side.
      x-access: [admin, operator]
      x-skip-idempotency: true
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: The visit with its `photoUrl`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
  /visitors/{id}/inline-photo:
    get:
      operationId: getVisitorInlinePhoto
      summary: The visitor's photo for a printed badge, whose page cannot send a session token.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitorInlinePhoto' }
  /visitor-lookups:
    post:
      operationId: lookUpVisitor
      summary: Finds a visit by its badge code, which a body keeps out of access logs.
      x-access: [admin, operator]
      x-skip-idempotency: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorLookupInput' }
      responses:
        '200':
          description: The visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
  /visitor-counts:
    get:
      operationId: getVisitorCounts
      summary: How many visitors are expected and on site.
      x-access: [admin, operator, hr, host]
      parameters:
        - $ref: '#/components/parameters/SiteFilter'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitorCounts' }
  /visitor-policy:
    get:
      operationId: getVisitorPolicy
      summary: How long visitors' contact details and photos are kept.
      x-access: [admin]
      responses:
        '200':
          description: The policy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitorPolicy' }
    put:
      operationId: updateVisitorPolicy
      summary: Sets the retention period, which also applies to past visits.
      x-access: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorPolicy' }
      responses:
        '200':
          description: The policy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitorPolicy' }
components:
  schemas:
    VisitorState:
      type: string
      enum: [expected, onSite, checkedOut, denied, noShow, cancelled]
    VisitorView:
      type: string
      description: |
        `expected` is soonest first, and `arriving` adds the no-shows of the last 24 hours to it.
        `onSite`, `history` and a list without a view are latest first.
      enum: [expected, arriving, onSite, history]
    VisitorInput:
      type: object
      description: The time is `expectedAt`, or `expectedDate` with `expectedTime` on the site's clock.
      required: [fullName]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid, description: Defaults to the host's site. }
        fullName: { type: string, minLength: 1, maxLength: 120 }
        company: { type: string, maxLength: 120 }
        phone: { type: string, maxLength: 40 }
        email: { type: string, format: email }
        hostPersonId: { type: string, format: uuid, description: Defaults to the caller's person. }
        purpose: { type: string, maxLength: 200 }
        expectedAt: { type: string, format: date-time }
        expectedDate: { type: string, format: date }
        expectedTime: { type: string, format: time-of-day }
        isWalkIn:
          type: boolean
          description: A walk-in needs no time and gets no e-mail. An edit cannot change it.
        version: { $ref: '#/components/schemas/Version' }
    Visitor:
      type: object
      required:
        - id
        - siteId
        - siteName
        - fullName
        - hostPersonId
        - hostName
        - purpose
        - expectedAt
        - isWalkIn
        - state
        - stateAt
        - version
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        fullName: { type: string }
        company: { type: string }
        phone: { type: string, description: E.164. }
        formattedPhone: { type: string }
        email: { type: string }
        hostPersonId: { type: string, format: uuid }
        hostName: { type: string }
        purpose: { type: string }
        expectedAt: { type: string, format: date-time }
        isWalkIn: { type: boolean }
        photoUrl: { type: string, description: A path on this server. }
        badgeCode: { type: string, description: 16 digits. HR does not get it. }
        state: { $ref: '#/components/schemas/VisitorState' }
        stateAt:
          type: string
          format: date-time
          description: When the visit reached its state; `expectedAt` if expected or a no-show.
        checkInAt: { type: string, format: date-time }
        checkOutAt: { type: string, format: date-time }
        overdueAt:
          type: string
          format: date-time
          description: While on site, the time after which the visitor is overdue.
        erasedAt:
          type: string
          format: date-time
          description: When the retention period erased the contact details and photo.
        version: { $ref: '#/components/schemas/Version' }
    VisitorList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Visitor' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    VisitorCounts:
      type: object
      required: [expectedCount, onSiteCount]
      properties:
        expectedCount: { type: integer }
        onSiteCount: { type: integer }
    VisitEventKind:
      type: string
      description: Only admins and operators get `stopped` and `overridden`.
      enum:
        [registered, updated, cancelled, missed, stopped, overridden, denied, checkedIn, checkedOut]
    VisitEvent:
      type: object
      required: [kind, at]
      properties:
        kind: { $ref: '#/components/schemas/VisitEventKind' }
        at: { type: string, format: date-time }
        actorName: { type: string }
        note: { type: string }
    VisitActivity:
      type: object
      required: [events, hostAlert, passEmail]
      properties:
        events: { type: array, items: { $ref: '#/components/schemas/VisitEvent' } }
        hostAlert: { $ref: '#/components/schemas/DeliveryStates' }
        passEmail: { $ref: '#/components/schemas/DeliveryState' }
    VisitorLookupInput:
      type: object
      required: [badgeCode]
      properties:
        badgeCode: { type: string, minLength: 1, maxLength: 100, description: Spaces are ignored. }
    VisitorScreeningInput:
      type: object
      properties:
        siteId: { type: string, format: uuid, description: Where the visitor has arrived. }
    VisitorScreeningOutcome:
      type: string
      description: '`review` means that only the name or only the phone number matches.'
      enum: [clear, review, denied]
    VisitorScreening:
      type: object
      required: [outcome, matches, visitor]
      properties:
        outcome: { $ref: '#/components/schemas/VisitorScreeningOutcome' }
        matches: { type: array, items: { $ref: '#/components/schemas/BlockMatch' } }
        visitor: { $ref: '#/components/schemas/Visitor' }
    VisitorCheckInInput:
      type: object
      required: [idConfirmed]
      properties:
        idConfirmed: { type: boolean }
        overrideNote: { type: string, maxLength: 500 }
        siteId:
          type: string
          format: uuid
          description: Where the visitor has arrived. The visit moves to this site.
    VisitorCheckOutInput:
      type: object
      properties:
        at:
          type: string
          format: date-time
          description: For a check-out that was queued offline. A time outside the visit is ignored.
    VisitorInlinePhoto:
      type: object
      required: [dataUri]
      properties:
        dataUri: { type: string }
    VisitorPolicy:
      type: object
      properties:
        retentionDays:
          type: integer
          minimum: 1
          maximum: 3650
          description: Counted from the end of a visit. Without it, nothing is erased.
