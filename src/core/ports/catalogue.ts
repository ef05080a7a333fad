import type { PortEntry } from './portSet';

export interface KnownPort extends PortEntry {
  /** Who uses the port, in English and in German. */
  usedBy: { en: string; de: string };
  /** What a connect can do on some devices. A port without one isn't thereby harmless. */
  caution?: 'dropsClient' | 'oneClient';
}

const ROWS: [port: number, label: string, en: string, de: string, caution?: KnownPort['caution']][] = [
  [21, 'FTP', 'PLC and HMI files', 'SPS- und HMI-Dateien', 'dropsClient'],
  [22, 'SSH', 'Switches, Linux PLCs', 'Switches, Linux-SPS'],
  [23, 'Telnet', 'Older device consoles', 'Ältere Gerätekonsolen'],
  [80, 'HTTP', 'Device web pages', 'Geräte-Webseiten', 'dropsClient'],
  [102, 'S7comm', 'Siemens, substations', 'Siemens, Umspannwerke'],
  [135, 'MS RPC (OPC Classic)', 'Windows SCADA', 'Windows-SCADA'],
  [443, 'HTTPS', 'Device web pages', 'Geräte-Webseiten'],
  [502, 'Modbus/TCP', 'Many vendors', 'Viele Hersteller', 'dropsClient'],
  [554, 'RTSP video', 'Cameras', 'Kameras'],
  [789, 'Red Lion Crimson', 'HMIs', 'HMIs'],
  [802, 'Modbus/TCP Security', 'Many vendors', 'Viele Hersteller'],
  [1089, 'Foundation Fieldbus HSE', 'Process', 'Prozesstechnik'],
  [1200, 'CODESYS V2', 'Many PLCs', 'Viele SPS'],
  [1217, 'CODESYS V3 gateway', 'Engineering PCs', 'Engineering-PCs'],
  [1433, 'SQL Server', 'Historians', 'Historian-Server'],
  [1883, 'MQTT', 'Telemetry', 'Telemetrie'],
  [1911, 'Niagara Fox', 'Buildings', 'Gebäudetechnik'],
  [1962, 'PC Worx', 'Phoenix Contact', 'Phoenix Contact'],
  [2004, 'LS FEnet', 'LS Electric', 'LS Electric'],
  [2221, 'EtherNet/IP over TLS', 'Many vendors', 'Viele Hersteller'],
  [2222, 'Allen-Bradley CSP', 'Older Rockwell', 'Ältere Rockwell-Geräte'],
  [2404, 'IEC 60870-5-104', 'Power telecontrol', 'Fernwirktechnik'],
  [2455, 'WAGO CODESYS', 'WAGO', 'WAGO'],
  [3011, 'Niagara platform', 'Buildings', 'Gebäudetechnik'],
  [3389, 'Remote Desktop', 'Operator PCs', 'Bedien-PCs'],
  [3671, 'KNX IP (TCP tunnelling)', 'Buildings', 'Gebäudetechnik'],
  [4000, 'Emerson ROC Plus', 'Oil and gas', 'Öl und Gas'],
  [4001, 'Moxa NPort serial 1', 'Serial gateways', 'Serielle Gateways', 'oneClient'],
  [4059, 'DLMS/COSEM', 'Meters', 'Zähler'],
  [4840, 'OPC UA', 'Many vendors', 'Viele Hersteller'],
  [4843, 'OPC UA over TLS', 'Many vendors', 'Viele Hersteller'],
  [4911, 'Niagara Fox (TLS)', 'Buildings', 'Gebäudetechnik'],
  [5000, 'SECS/GEM HSMS', 'Chip tools', 'Halbleiteranlagen'],
  [5007, 'Mitsubishi MELSEC', 'Mitsubishi', 'Mitsubishi'],
  [5011, 'Niagara platform (TLS)', 'Buildings', 'Gebäudetechnik'],
  [5025, 'SCPI instruments', 'Test benches', 'Prüfstände'],
  [5094, 'HART-IP', 'Process instruments', 'Prozessmessgeräte'],
  [5413, 'Wonderware SuiteLink', 'AVEVA', 'AVEVA'],
  [5450, 'PI Server', 'OSIsoft historian', 'OSIsoft-Historian'],
  [5900, 'VNC', 'HMI panels', 'HMI-Panels'],
  [6626, 'WAGO service', 'WAGO', 'WAGO'],
  [8016, 'Beckhoff Secure ADS', 'Beckhoff', 'Beckhoff'],
  [8080, 'HTTP (alternate)', 'Web HMIs', 'Web-HMIs'],
  [8088, 'Ignition gateway', 'Inductive Automation', 'Inductive Automation'],
  [8193, 'FANUC FOCAS', 'CNC', 'CNC'],
  [8501, 'Keyence Host Link', 'Keyence', 'Keyence'],
  [8883, 'MQTT over TLS', 'Telemetry', 'Telemetrie'],
  [9100, 'Raw printing', 'Label printers', 'Etikettendrucker'],
  [9600, 'OMRON FINS', 'Omron', 'Omron'],
  [9999, 'Lantronix setup', 'Serial gateways', 'Serielle Gateways'],
  [10001, 'Serial tunnel / tank gauge', 'Fuel, serial gateways', 'Tankanlagen, serielle Gateways'],
  [11740, 'CODESYS V3 runtime', 'Many PLCs', 'Viele SPS'],
  [18245, 'GE SRTP', 'GE and Emerson PLCs', 'SPS von GE und Emerson'],
  [19998, 'IEC 60870-5-104 secure', 'Power', 'Energie'],
  [19999, 'DNP3 secure', 'Utilities', 'Versorger'],
  [20000, 'DNP3', 'Power, water', 'Energie, Wasser', 'dropsClient'],
  [20256, 'Unitronics PCOM', 'Unitronics', 'Unitronics'],
  [20547, 'ProConOS', 'Phoenix Contact and others', 'Phoenix Contact und andere'],
  [29999, 'Universal Robots dashboard', 'Robots', 'Roboter'],
  [41794, 'Crestron control', 'Buildings, AV', 'Gebäude- und Medientechnik'],
  [44818, 'EtherNet/IP', 'Rockwell and others', 'Rockwell und andere', 'dropsClient'],
  [48898, 'Beckhoff ADS', 'Beckhoff', 'Beckhoff', 'dropsClient'],
  [49320, 'Kepware OPC UA', 'PTC', 'PTC'],
  [62541, 'Ignition OPC UA', 'Inductive Automation', 'Inductive Automation'],
];

/** TCP ports met in plants and buildings. */
export const CATALOGUE: KnownPort[] = ROWS.map(([port, label, en, de, caution]) => ({
  port,
  label,
  usedBy: { en, de },
  caution,
}));

export const knownPort = (port: number) => CATALOGUE.find((known) => known.port === port);
