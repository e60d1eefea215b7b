/** Returns the statement that adds the expense `row` to its day, or subtracts it. */
function buildAdjustment(row: 'NEW' | 'OLD', operator: '+' | '-'): string {
  const thousandths = `ifnull(${row}.homeThousandths, 0)`;
  return `UPDATE dailyTotals SET
    thousandths = thousandths ${operator} ${thousandths},
    nonBillThousandths = nonBillThousandths ${operator} iif(${row}.billDueDate IS NULL, ${thousandths}, 0),
    expenseCount = expenseCount ${operator} 1,
    unconvertedCount = unconvertedCount ${operator} (${row}.homeThousandths IS NULL)
  WHERE date = ${row}.localDate;`;
}

const ADD_NEW_EXPENSE = `
  INSERT INTO dailyTotals (date) VALUES (NEW.localDate) ON CONFLICT DO NOTHING;
  ${buildAdjustment('NEW', '+')}`;

const SUBTRACT_OLD_EXPENSE = `
  ${buildAdjustment('OLD', '-')}
  DELETE FROM dailyTotals WHERE date = OLD.localDate AND expenseCount = 0;`;

/** One row for each day with expenses, so daily statistics read days instead of expenses. */
export const DAILY_TOTAL_STATEMENTS = [
  `CREATE TABLE dailyTotals (
    date TEXT NOT NULL PRIMARY KEY,
    thousandths INTEGER NOT NULL DEFAULT 0,
    nonBillThousandths INTEGER NOT NULL DEFAULT 0,
    expenseCount INTEGER NOT NULL DEFAULT 0,
    unconvertedCount INTEGER NOT NULL DEFAULT 0
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER dailyTotalsAfterInsert AFTER INSERT ON expenses BEGIN ${ADD_NEW_EXPENSE} END`,
  `CREATE TRIGGER dailyTotalsAfterDelete AFTER DELETE ON expenses BEGIN ${SUBTRACT_OLD_EXPENSE} END`,
  `CREATE TRIGGER dailyTotalsAfterUpdate AFTER UPDATE OF localDate, homeThousandths, billDueDate
    ON expenses BEGIN ${SUBTRACT_OLD_EXPENSE} ${ADD_NEW_EXPENSE} END`,
];
