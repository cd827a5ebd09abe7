CREATE TABLE status_events (
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    booking_id BINARY(16) NOT NULL,
    status ENUM('scheduled', 'confirmed', 'in_progress', 'completed', 'cancelled') NOT NULL,
    created_at DATETIME(6) NOT NULL,
    FOREIGN KEY (booking_id) REFERENCES bookings (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
