CREATE TABLE documents (
    id BINARY(16) NOT NULL,
    booking_id BINARY(16) NOT NULL,
    kind ENUM('voucher', 'contract') NOT NULL,
    -- Relative to the storage directory.
    file_path VARCHAR(200) NOT NULL,
    created_at DATETIME(6) NOT NULL,
    PRIMARY KEY (booking_id, kind),
    FOREIGN KEY (booking_id) REFERENCES bookings (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
