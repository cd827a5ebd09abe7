CREATE TABLE companies (
    id BINARY(16) NOT NULL PRIMARY KEY,
    name VARCHAR(120) NOT NULL,
    tax_id VARCHAR(14) NOT NULL,
    address VARCHAR(300) NOT NULL,
    logo_version BINARY(16),
    contract_terms MEDIUMTEXT NOT NULL,
    tracking_enabled BOOLEAN NOT NULL,
    pix_key VARCHAR(140),
    created_at DATETIME(6) NOT NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
