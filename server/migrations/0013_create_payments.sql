CREATE TABLE payments (
    id BINARY(16) NOT NULL PRIMARY KEY,
    company_id BINARY(16) NOT NULL,
    booking_id BINARY(16) NOT NULL,
    batch_id BINARY(16),
    amount_cents BIGINT NOT NULL,
    method ENUM('cash', 'pix', 'card', 'transfer', 'other') NOT NULL,
    paid_at DATE NOT NULL,
    note VARCHAR(200),
    voided_at DATETIME(6),
    created_at DATETIME(6) NOT NULL,
    CONSTRAINT payments_amount_positive CHECK (amount_cents > 0),
    -- The list order, followed by the columns that cover the totals.
    KEY payments_by_date (company_id, paid_at, created_at, id, voided_at, method, amount_cents),
    KEY payments_by_method (company_id, method, paid_at, created_at, id),
    KEY payments_by_booking (booking_id),
    KEY payments_by_batch (batch_id),
    FOREIGN KEY (booking_id) REFERENCES bookings (id) ON DELETE CASCADE,
    FOREIGN KEY (batch_id) REFERENCES payment_batches (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
