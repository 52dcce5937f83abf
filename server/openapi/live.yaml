components:
  schemas:
    LiveMessage:
      type: object
      description: |
        Sent on the WebSocket at `/live`, after the client's first message, `{"token": "…"}`.
        It names the kinds of data that changed; the client reads them again over HTTP. An empty
        list is the ready signal and the keep-alive. Close code 4401 means that the session ended.
      required: [topics]
      properties:
        topics: { type: array, items: { $ref: '#/components/schemas/LiveTopic' } }
    LiveTopic:
      type: string
      enum:
        - session
        - organisation
        - sites
        - doors
        - doorSettings
        - gateways
        - accessGroups
        - people
        - users
        - audit
        - imports
        - alarms
        - doorEvents
        - presence
        - attendance
        - shifts
        - leaveTypes
        - approvals
        - visitors
        - blocklist
        - notifications
        - rollCalls
