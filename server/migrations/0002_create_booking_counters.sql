-- A counter on `companies` would conflict with the shared locks that foreign key checks take.
CREATE TABLE booking_counters (
    company_id BINARY(16) NOT NULL PRIMARY KEY,
    last_number BIGINT NOT NULL,
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
