paths:
  /me/device:
    put:
      operationId: registerDevice
      summary: Stores the phone's push token on the caller's session, and takes it from any other session.
      x-access: [admin, operator, hr, host]
      x-skip-idempotency: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushDeviceInput' }
      responses:
        '204': { description: The phone gets push notifications until the session ends. }
    delete:
      operationId: unregisterDevice
      summary: Removes the push token of the caller's session.
      x-access: [admin, operator, hr, host]
      responses:
        '204': { description: The session has no push token. }
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      summary: The caller's chosen channels, and the channels that this server has.
      x-access: [admin, operator, hr, host]
      responses:
        '200':
          description: The caller's settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSettings' }
    put:
      operationId: updateNotificationSettings
      summary: Turns channels on or off. A channel that is left out stays as it is.
      x-access: [admin, operator, hr, host]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSettingsInput' }
      responses:
        '200':
          description: The new settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSettings' }
  /me/notifications:
    get:
      operationId: listNotifications
      summary: The caller's unexpired pop-ups that no phone has shown, newest first, at most 100.
      x-access: [admin, operator, hr, host]
      responses:
        '200':
          description: The pop-ups to show.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
  /me/notifications/mark-shown:
    post:
      operationId: markNotificationsShown
      summary: Records that the caller's phone showed these pop-ups.
      x-access: [admin, operator, hr, host]
      x-skip-idempotency: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShownNotificationsInput' }
      responses:
        '204': { description: The pop-ups are no longer listed. }
  /failed-deliveries:
    get:
      operationId: listFailedDeliveries
      summary: Unsent messages that have had a failed attempt, newest first.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of deliveries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FailedDeliveryList' }
  /failed-deliveries/{id}/retry:
    post:
      operationId: retryDelivery
      summary: Starts the attempts of a failed delivery again, unless its message has expired.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The delivery, which is now retrying.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FailedDelivery' }
components:
  schemas:
    NotificationChannel: { type: string, enum: [push, email, sms] }
    PushPlatform: { type: string, enum: [ios, android] }
    PushDeviceInput:
      type: object
      required: [pushToken, platform, deviceId]
      properties:
        pushToken: { type: string, minLength: 1, maxLength: 512, description: The APNs or FCM token. }
        platform: { $ref: '#/components/schemas/PushPlatform' }
        deviceId: { type: string, minLength: 1, maxLength: 100 }
    NotificationSettingsInput:
      type: object
      properties:
        push: { type: boolean }
        email: { type: boolean }
        sms: { type: boolean }
    NotificationSettings:
      type: object
      required: [push, email, sms, pushPlatforms, canSendEmail, canSendSms]
      properties:
        push: { type: boolean }
        email: { type: boolean }
        sms: { type: boolean }
        phone: { type: string, description: "Where SMS goes: the user's number, or else their person's." }
        pushPlatforms:
          type: array
          description: The platforms to which this server can push.
          items: { $ref: '#/components/schemas/PushPlatform' }
        canSendEmail: { type: boolean }
        canSendSms: { type: boolean }
    InAppNotification:
      type: object
      required: [id, kind, title, body, path, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string }
        title: { type: string }
        body: { type: string }
        path: { type: string, description: 'The screen that it opens, such as `alarms/{id}`.' }
        createdAt: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/InAppNotification' } }
    ShownNotificationsInput:
      type: object
      required: [ids]
      properties:
        ids: { type: array, maxItems: 100, items: { type: string, format: uuid } }
    DeliveryState:
      type: string
      description: '`sent` means that the provider accepted the message, or that the pop-up was shown.'
      enum: [none, pending, sent, failed]
    DeliveryStates:
      type: object
      required: [inApp, push, email, sms]
      properties:
        inApp: { $ref: '#/components/schemas/DeliveryState' }
        push: { $ref: '#/components/schemas/DeliveryState' }
        email: { $ref: '#/components/schemas/DeliveryState' }
        sms: { $ref: '#/components/schemas/DeliveryState' }
    FailedDeliveryStatus:
      type: string
      description: Only a `failed` delivery can be retried by hand.
      enum: [retrying, failed, expired]
    FailedDelivery:
      type: object
      required: [id, channel, recipientName, title, status, attemptCount, error, failedAt]
      properties:
        id: { type: string, format: uuid }
        channel: { $ref: '#/components/schemas/NotificationChannel' }
        recipientName: { type: string }
        address: { type: string, description: The e-mail address or phone number. }
        title: { type: string }
        status: { $ref: '#/components/schemas/FailedDeliveryStatus' }
        attemptCount: { type: integer }
        error: { type: string }
        failedAt: { type: string, format: date-time }
    FailedDeliveryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FailedDelivery' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
