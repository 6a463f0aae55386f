// SEED
export function RulesSettingsRow() {
  return null;
}
