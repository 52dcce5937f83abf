components:
  schemas:
    AlarmType:
      type: string
      enum: [fire, doorHeld, doorForced, tamper, deviceOffline, blocklistHit]
    AlarmState: { type: string, enum: [open, acknowledged, resolved] }
