CREATE TABLE drivers (
    id BINARY(16) NOT NULL PRIMARY KEY,
    company_id BINARY(16) NOT NULL,
    name VARCHAR(120) NOT NULL,
    phone VARCHAR(30) NOT NULL,
    licence_no VARCHAR(30) NOT NULL,
    licence_expiry DATE NOT NULL,
    vehicle VARCHAR(80) NOT NULL,
    plate VARCHAR(15) NOT NULL,
    active BOOLEAN NOT NULL,
    invite_code CHAR(6),
    invite_expires_at DATETIME(6),
    KEY drivers_by_name (company_id, name, id),
    UNIQUE KEY drivers_by_invite_code (invite_code),
    KEY drivers_by_invite_expiry (invite_expires_at),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
