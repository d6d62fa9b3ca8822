import { ActivityScreen } from '../screens/ActivityScreen';
import { AddBillScreen } from '../screens/AddBillScreen';
import { AddExpenseScreen } from '../screens/AddExpenseScreen';
import { AddTenantScreen } from '../screens/AddTenantScreen';
import { AnnouncementFormScreen } from '../screens/AnnouncementFormScreen';
import { BankDetailsScreen } from '../screens/BankDetailsScreen';
import { BillAmountScreen } from '../screens/BillAmountScreen';
import { BillCostScreen } from '../screens/BillCostScreen';
import { BillDetailScreen } from '../screens/BillDetailScreen';
import { BilledCostsScreen } from '../screens/BilledCostsScreen';
import { BillsScreen } from '../screens/BillsScreen';
import { BlockedPeopleScreen } from '../screens/BlockedPeopleScreen';
import { ChangeEmailScreen } from '../screens/ChangeEmailScreen';
import { ChargeDetailScreen } from '../screens/ChargeDetailScreen';
import { CreateGroupScreen } from '../screens/CreateGroupScreen';
import { CreateProfileScreen } from '../screens/CreateProfileScreen';
import { CreatePropertyScreen } from '../screens/CreatePropertyScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DepositEntryFormScreen } from '../screens/DepositEntryFormScreen';
import { DepositDetailScreen, DepositsScreen } from '../screens/DepositsScreen';
import { EditBillScreen } from '../screens/EditBillScreen';
import { EditExpenseScreen } from '../screens/EditExpenseScreen';
import { EditSpaceScreen } from '../screens/EditSpaceScreen';
import { ExpenseDetailScreen } from '../screens/ExpenseDetailScreen';
import { ExpenseSearchScreen } from '../screens/ExpenseSearchScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { InsightsScreen } from '../screens/InsightsScreen';
import { JoinScreen } from '../screens/JoinScreen';
import { MaintenanceDetailScreen } from '../screens/MaintenanceDetailScreen';
import { MaintenanceFormScreen } from '../screens/MaintenanceFormScreen';
import { MaintenanceScreen } from '../screens/MaintenanceScreen';
import { MembersScreen } from '../screens/MembersScreen';
import { MergeMembersScreen } from '../screens/MergeMembersScreen';
import { MessageReportScreen } from '../screens/MessageReportScreen';
import { MoveOutScreen } from '../screens/MoveOutScreen';
import { PastHomeScreen, PastHomesScreen } from '../screens/PastHomesScreen';
import { PendingSettlementScreen } from '../screens/PendingSettlementScreen';
import { PersonalInviteScreen } from '../screens/PersonalInviteScreen';
import { ReceiptUploadScreen } from '../screens/ReceiptUploadScreen';
import { RecordSettlementScreen } from '../screens/RecordSettlementScreen';
import { RentBankDetailsScreen } from '../screens/RentBankDetailsScreen';
import { RentPaymentScreen } from '../screens/RentPaymentScreen';
import { RentYearScreen } from '../screens/RentYearScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignedInPhonesScreen } from '../screens/SignedInPhonesScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SpaceScreen } from '../screens/SpaceScreen';
import { SpaceSettingsScreen } from '../screens/SpaceSettingsScreen';
import { TenancyFormScreen } from '../screens/TenancyFormScreen';
import { TenantAccountScreen } from '../screens/TenantAccountScreen';
import { VerifyCodeScreen } from '../screens/VerifyCodeScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';

// The first screen of each set is its initial route.

export const SIGNED_OUT_SCREENS = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  VerifyCode: VerifyCodeScreen,
};

export const FIRST_PROFILE_SCREENS = { CreateProfile: CreateProfileScreen };

export const ACCOUNT_SCREENS = {
  Home: HomeScreen,
  BlockedPeople: BlockedPeopleScreen,
  ChangeEmail: ChangeEmailScreen,
  CreateGroup: CreateGroupScreen,
  CreateProperty: CreatePropertyScreen,
  DeleteAccount: DeleteAccountScreen,
  Inbox: InboxScreen,
  Join: JoinScreen,
  PastHome: PastHomeScreen,
  PastHomes: PastHomesScreen,
  RentYear: RentYearScreen,
  Settings: SettingsScreen,
  SignedInPhones: SignedInPhonesScreen,
  // These two provide their space themselves, because an outbox entry outlasts access to it.
  ExpenseDetail: ExpenseDetailScreen,
  PendingSettlement: PendingSettlementScreen,
};

/** These take the parameter `spaceId`, and render once that space is loaded. */
export const SPACE_SCREENS = {
  Activity: ActivityScreen,
  AddBill: AddBillScreen,
  AddExpense: AddExpenseScreen,
  AddTenant: AddTenantScreen,
  AnnouncementForm: AnnouncementFormScreen,
  BankDetails: BankDetailsScreen,
  BillAmount: BillAmountScreen,
  BillCost: BillCostScreen,
  BillDetail: BillDetailScreen,
  BilledCosts: BilledCostsScreen,
  Bills: BillsScreen,
  ChargeDetail: ChargeDetailScreen,
  DepositDetail: DepositDetailScreen,
  DepositEntryForm: DepositEntryFormScreen,
  Deposits: DepositsScreen,
  EditBill: EditBillScreen,
  EditExpense: EditExpenseScreen,
  EditSpace: EditSpaceScreen,
  ExpenseSearch: ExpenseSearchScreen,
  Export: ExportScreen,
  Import: ImportScreen,
  Insights: InsightsScreen,
  Maintenance: MaintenanceScreen,
  MaintenanceDetail: MaintenanceDetailScreen,
  MaintenanceForm: MaintenanceFormScreen,
  Members: MembersScreen,
  MergeMembers: MergeMembersScreen,
  MessageReport: MessageReportScreen,
  MoveOut: MoveOutScreen,
  PersonalInvite: PersonalInviteScreen,
  ReceiptUpload: ReceiptUploadScreen,
  RecordSettlement: RecordSettlementScreen,
  RentBankDetails: RentBankDetailsScreen,
  RentPayment: RentPaymentScreen,
  Space: SpaceScreen,
  SpaceSettings: SpaceSettingsScreen,
  TenancyForm: TenancyFormScreen,
  TenantAccount: TenantAccountScreen,
};
