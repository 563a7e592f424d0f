// Metro gives a phone an empty module for each style sheet.
