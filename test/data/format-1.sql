-- A database in format 1. Released data must always open, so this file never changes.
  CREATE TABLE portSets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    builtIn INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE portEntries (
    id TEXT PRIMARY KEY,
    portSetId TEXT NOT NULL REFERENCES portSets ON DELETE CASCADE,
    position INTEGER NOT NULL,
    port INTEGER NOT NULL,
    label TEXT NOT NULL,
    UNIQUE (portSetId, port)
  );

  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    site TEXT,
    customer TEXT,
    defaultPortSetId TEXT REFERENCES portSets ON DELETE SET NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE targets (
    id TEXT PRIMARY KEY,
    projectId TEXT REFERENCES projects ON DELETE CASCADE,
    label TEXT NOT NULL,
    input TEXT NOT NULL,
    kind TEXT NOT NULL,
    hostCount INTEGER NOT NULL,
    excludeInput TEXT NOT NULL,
    portSetId TEXT REFERENCES portSets ON DELETE SET NULL,
    untickedPorts TEXT NOT NULL
  );

  CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    projectId TEXT REFERENCES projects ON DELETE CASCADE,
    name TEXT NOT NULL,
    targetInput TEXT NOT NULL,
    targetKind TEXT NOT NULL,
    status TEXT NOT NULL,
    interruptReason TEXT,
    pinned INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    totalHosts INTEGER NOT NULL,
    probedHosts INTEGER NOT NULL,
    activeHosts INTEGER NOT NULL,
    nextIndex INTEGER NOT NULL,
    timeoutMs INTEGER NOT NULL,
    concurrency INTEGER NOT NULL,
    avgProbeMs REAL NOT NULL,
    startedAt INTEGER NOT NULL,
    lastRunAt INTEGER NOT NULL,
    finishedAt INTEGER,
    phoneAddress TEXT,
    portsSnapshot TEXT NOT NULL,
    untickedPorts TEXT NOT NULL,
    excludeInput TEXT NOT NULL,
    includedMarks TEXT NOT NULL,
    leftOut TEXT NOT NULL
  );
  CREATE INDEX scansByProject ON scans (projectId, archived, startedAt);
  CREATE INDEX scansByTarget ON scans (targetInput, startedAt);
  CREATE INDEX scansByStatus ON scans (status);
  CREATE INDEX scansByStart ON scans (startedAt);

  CREATE TABLE hostResults (
    scanId TEXT NOT NULL REFERENCES scans ON DELETE CASCADE,
    ip TEXT NOT NULL,
    id TEXT NOT NULL UNIQUE,
    active INTEGER NOT NULL,
    name TEXT,
    nameSource TEXT NOT NULL,
    caveat TEXT,
    openPorts TEXT NOT NULL,
    closedPorts TEXT NOT NULL,
    PRIMARY KEY (scanId, ip)
  ) WITHOUT ROWID;

  CREATE TABLE portResults (
    hostResultId TEXT NOT NULL REFERENCES hostResults (id) ON DELETE CASCADE,
    port INTEGER NOT NULL,
    id TEXT NOT NULL,
    state TEXT NOT NULL,
    latencyMs INTEGER,
    PRIMARY KEY (hostResultId, port)
  ) WITHOUT ROWID;

  CREATE TABLE devices (
    id TEXT PRIMARY KEY,
    projectId TEXT REFERENCES projects ON DELETE CASCADE,
    ip TEXT NOT NULL,
    name TEXT,
    manufacturer TEXT,
    note TEXT,
    tags TEXT NOT NULL,
    neverProbe INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    UNIQUE (projectId, ip)
  );
  CREATE UNIQUE INDEX unfiledDevices ON devices (ip) WHERE projectId IS NULL;
  CREATE INDEX markedDevices ON devices (ip) WHERE neverProbe;

  INSERT INTO portSets VALUES ('00000000-0000-4000-8000-000000000000', 'Default', 1, 0);
  INSERT INTO portEntries
    SELECT printf('00000000-0000-4000-8000-%012d', column2), '00000000-0000-4000-8000-000000000000', column1, column2, column3
    FROM (VALUES
      (0, 102, 'S7comm'), (1, 502, 'Modbus/TCP'), (2, 2404, 'IEC 60870-5-104'), (3, 4840, 'OPC UA'),
      (4, 20000, 'DNP3'), (5, 44818, 'EtherNet/IP'), (6, 1883, 'MQTT'), (7, 80, 'HTTP'),
      (8, 443, 'HTTPS'), (9, 9600, 'OMRON FINS'));
  
  INSERT INTO portSets VALUES ('set', 'Boilers', 0, 1799000000000);
  INSERT INTO portEntries VALUES ('entry-1', 'set', 0, 502, 'Modbus/TCP'), ('entry-2', 'set', 1, 102, 'S7comm');
  INSERT INTO projects VALUES ('project', 'Boiler house', 'East works', 'Müller GmbH', 'set', 1799000000000, 1799000000000);
  INSERT INTO targets VALUES ('target', 'project', 'Boilers', '10.0.0.0/30', 'ipv4Cidr', 2, '10.0.0.2', NULL, '[102]');
  INSERT INTO scans VALUES ('scan', 'project', 'Commissioning', '10.0.0.0/30', 'ipv4Cidr', 'completed', NULL, 1, 0,
    1, 1, 1, 2, 800, 16, 4.0, 1799000000000, 1799000001000, 1799000001000, '10.0.0.200',
    '[{"port":502,"label":"Modbus/TCP"}]', '[{"port":102,"label":"S7comm"}]', '10.0.0.2', '[]', '["10.0.0.2"]');
  INSERT INTO hostResults VALUES ('scan', '10.0.0.1', 'host', 1, 'plc', 'reverseDns', NULL, '[502]', '[]');
  INSERT INTO portResults VALUES ('host', 502, 'port', 'open', 4);
  INSERT INTO devices VALUES ('device', 'project', '10.0.0.1', 'Boiler', 'WAGO', 'Kessel''); DROP TABLE scans;--',
    '["steam"]', 1, 1799000002000);
  PRAGMA user_version = 1;
