CREATE TABLE members (
    user_id BINARY(16) NOT NULL PRIMARY KEY,
    company_id BINARY(16) NOT NULL,
    role ENUM('operator', 'driver') NOT NULL,
    driver_id BINARY(16),
    UNIQUE KEY members_by_driver (driver_id),
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
    FOREIGN KEY (company_id) REFERENCES companies (id),
    FOREIGN KEY (driver_id) REFERENCES drivers (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
