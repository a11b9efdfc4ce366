HEADER = "rxcui,strength,quantity,pharmacy_chain,price,bin,pcn,group,member_id,valid_until"
ROW = "723,400 mg/5 mL,100,CVS,7.40,003858,A4,0071,000123,2027-03-04"
CLEAN_FILE = f"{HEADER}\n{ROW}\n"
