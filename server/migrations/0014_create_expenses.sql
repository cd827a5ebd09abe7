CREATE TABLE expenses (
    id BINARY(16) NOT NULL PRIMARY KEY,
    company_id BINARY(16) NOT NULL,
    booking_id BINARY(16),
    category ENUM('fuel', 'toll', 'parking', 'maintenance', 'salary', 'other') NOT NULL,
    amount_cents BIGINT NOT NULL,
    spent_at DATE NOT NULL,
    description VARCHAR(200) NOT NULL,
    created_at DATETIME(6) NOT NULL,
    CONSTRAINT expenses_amount_positive CHECK (amount_cents > 0),
    -- The list order, followed by the column that covers the totals.
    KEY expenses_by_date (company_id, spent_at, created_at, id, amount_cents),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE,
    FOREIGN KEY (booking_id) REFERENCES bookings (id) ON DELETE SET NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
