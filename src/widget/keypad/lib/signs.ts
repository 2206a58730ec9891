/** As on calculators in both languages. */
export const SIGNS = { plus: '+', minus: '−', times: '×', divide: '÷', equals: '=' };
