paths:
  /home:
    get:
      operationId: getHomeSummary
      summary: One site's current figures. Those that the caller's role may not see are left out.
      x-access: [admin, operator, hr, host]
      parameters:
        - { name: siteId, in: query, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The site's figures.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeSummary' }
components:
  schemas:
    HomeSummary:
      type: object
      required: [visitorsOnSiteCount]
      properties:
        visitorsOnSiteCount: { type: integer, description: 'For a host, their own visitors.' }
        openAlarmCount: { type: integer }
        lateArrivalCount: { type: integer }
        occupancy: { $ref: '#/components/schemas/Occupancy' }
    Occupancy:
      type: object
      required: [peopleOnSiteCount, activePeopleCount, intervals]
      properties:
        peopleOnSiteCount: { type: integer }
        activePeopleCount: { type: integer, description: The active people who belong to the site. }
        intervals:
          type: array
          description: The half hours of a 12-hour window, of which at least 6 hours have passed.
          items: { $ref: '#/components/schemas/OccupancyInterval' }
    OccupancyInterval:
      type: object
      required: [startAt, endAt]
      properties:
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        peopleCount:
          type: integer
          description: People on site at its end, or now for the current one. A future one has none.
