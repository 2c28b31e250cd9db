export { ExportBackupScreen as default } from '../src/backup/ExportBackupScreen';
