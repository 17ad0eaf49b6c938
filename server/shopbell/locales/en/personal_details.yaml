# The Report masks a capitalized word after a `name` phrase, and the numbers and unknown words of a
# sentence with an `address` phrase. The syntax is that of vocabulary.yaml.
name: i'm, im, i am, this is, mr, mrs, ms, miss, dr
address: street, st, road, rd, avenue, ave, lane, drive, boulevard, apartment, apt, i live
