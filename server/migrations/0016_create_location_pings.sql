CREATE TABLE location_pings (
    id BINARY(16) NOT NULL,
    booking_id BINARY(16) NOT NULL,
    driver_id BINARY(16) NOT NULL,
    lat DOUBLE NOT NULL,
    lng DOUBLE NOT NULL,
    recorded_at DATETIME(6) NOT NULL,
    PRIMARY KEY (booking_id, recorded_at),
    UNIQUE KEY location_pings_by_id (id),
    FOREIGN KEY (booking_id) REFERENCES bookings (id) ON DELETE CASCADE,
    FOREIGN KEY (driver_id) REFERENCES drivers (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
