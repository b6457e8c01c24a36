/** The methods through which the app runs SQL. */
export const DATABASE_METHODS = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'];
