// Each value is a route's getComponent, so that a screen's modules load when it is first opened.
// The first screen of each set is its initial route.

export const SIGNED_OUT_SCREENS = {
  Welcome: () => require('../screens/WelcomeScreen').WelcomeScreen,
  SignIn: () => require('../screens/SignInScreen').SignInScreen,
  VerifyCode: () => require('../screens/VerifyCodeScreen').VerifyCodeScreen,
};

export const FIRST_PROFILE_SCREENS = {
  CreateProfile: () => require('../screens/CreateProfileScreen').CreateProfileScreen,
};

export const ACCOUNT_SCREENS = {
  Home: () => require('../screens/HomeScreen').HomeScreen,
  BlockedPeople: () => require('../screens/BlockedPeopleScreen').BlockedPeopleScreen,
  ChangeEmail: () => require('../screens/ChangeEmailScreen').ChangeEmailScreen,
  CreateGroup: () => require('../screens/CreateGroupScreen').CreateGroupScreen,
  CreateProperty: () => require('../screens/CreatePropertyScreen').CreatePropertyScreen,
  DeleteAccount: () => require('../screens/DeleteAccountScreen').DeleteAccountScreen,
  Inbox: () => require('../screens/InboxScreen').InboxScreen,
  Join: () => require('../screens/JoinScreen').JoinScreen,
  PastHome: () => require('../screens/PastHomeScreen').PastHomeScreen,
  PastHomes: () => require('../screens/PastHomesScreen').PastHomesScreen,
  RentYear: () => require('../screens/RentYearScreen').RentYearScreen,
  Settings: () => require('../screens/SettingsScreen').SettingsScreen,
  SignedInPhones: () => require('../screens/SignedInPhonesScreen').SignedInPhonesScreen,
  // These two provide their space themselves, because an outbox entry outlasts access to it.
  ExpenseDetail: () => require('../screens/ExpenseDetailScreen').ExpenseDetailScreen,
  PendingSettlement: () => require('../screens/PendingSettlementScreen').PendingSettlementScreen,
};

/** These take the parameter `spaceId`, and render once that space is loaded. */
export const SPACE_SCREENS = {
  Activity: () => require('../screens/ActivityScreen').ActivityScreen,
  AddBill: () => require('../screens/AddBillScreen').AddBillScreen,
  AddExpense: () => require('../screens/AddExpenseScreen').AddExpenseScreen,
  AddTenant: () => require('../screens/AddTenantScreen').AddTenantScreen,
  AnnouncementForm: () => require('../screens/AnnouncementFormScreen').AnnouncementFormScreen,
  BankDetails: () => require('../screens/BankDetailsScreen').BankDetailsScreen,
  BillAmount: () => require('../screens/BillAmountScreen').BillAmountScreen,
  BillCost: () => require('../screens/BillCostScreen').BillCostScreen,
  BillDetail: () => require('../screens/BillDetailScreen').BillDetailScreen,
  BilledCosts: () => require('../screens/BilledCostsScreen').BilledCostsScreen,
  Bills: () => require('../screens/BillsScreen').BillsScreen,
  ChargeDetail: () => require('../screens/ChargeDetailScreen').ChargeDetailScreen,
  DepositDetail: () => require('../screens/DepositDetailScreen').DepositDetailScreen,
  DepositEntryForm: () => require('../screens/DepositEntryFormScreen').DepositEntryFormScreen,
  Deposits: () => require('../screens/DepositsScreen').DepositsScreen,
  EditBill: () => require('../screens/EditBillScreen').EditBillScreen,
  EditExpense: () => require('../screens/EditExpenseScreen').EditExpenseScreen,
  EditSpace: () => require('../screens/EditSpaceScreen').EditSpaceScreen,
  ExpenseSearch: () => require('../screens/ExpenseSearchScreen').ExpenseSearchScreen,
  Export: () => require('../screens/ExportScreen').ExportScreen,
  Import: () => require('../screens/ImportScreen').ImportScreen,
  Insights: () => require('../screens/InsightsScreen').InsightsScreen,
  Maintenance: () => require('../screens/MaintenanceScreen').MaintenanceScreen,
  MaintenanceDetail: () => require('../screens/MaintenanceDetailScreen').MaintenanceDetailScreen,
  MaintenanceForm: () => require('../screens/MaintenanceFormScreen').MaintenanceFormScreen,
  Members: () => require('../screens/MembersScreen').MembersScreen,
  MergeMembers: () => require('../screens/MergeMembersScreen').MergeMembersScreen,
  MessageReport: () => require('../screens/MessageReportScreen').MessageReportScreen,
  MoveOut: () => require('../screens/MoveOutScreen').MoveOutScreen,
  PersonalInvite: () => require('../screens/PersonalInviteScreen').PersonalInviteScreen,
  ReceiptUpload: () => require('../screens/ReceiptUploadScreen').ReceiptUploadScreen,
  RecordSettlement: () => require('../screens/RecordSettlementScreen').RecordSettlementScreen,
  RentBankDetails: () => require('../screens/RentBankDetailsScreen').RentBankDetailsScreen,
  RentPayment: () => require('../screens/RentPaymentScreen').RentPaymentScreen,
  Space: () => require('../screens/SpaceScreen').SpaceScreen,
  SpaceSettings: () => require('../screens/SpaceSettingsScreen').SpaceSettingsScreen,
  TenancyForm: () => require('../screens/TenancyFormScreen').TenancyFormScreen,
  TenantAccount: () => require('../screens/TenantAccountScreen').TenantAccountScreen,
};
